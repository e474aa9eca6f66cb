import { formatDateRange, getEventShareUrl, getLocalizedText, isScheduled } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { useEventQuery } from '../../data/recordQueries.js';
import { joinDetails } from '../../i18n/formatters.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { addToCalendar } from '../../services/calendarEntries.js';
import { shareLines } from '../../services/links.js';
import { AttendanceBar } from './AttendanceBar.jsx';
import { buildGalleryItems } from './buildGalleryItems.js';
import { ContributorActions } from './ContributorActions.jsx';
import { EventFacts } from './EventFacts.jsx';
import { EventHeading } from './EventHeading.jsx';
import { GalleryItem } from './GalleryItem.jsx';

export function EventScreen({ route }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const query = useEventQuery(route.params.eventId);

  const event = query.data;

  function shareEvent() {
    const title = getLocalizedText(event.title, i18n.language);
    const details = joinDetails([
      formatDateRange(event, { language: i18n.language, today: event.firstDate }),
      event.track.name,
    ]);
    dispatch(shareLines([title, details, getEventShareUrl(apiUrl, event.id)]));
  }

  if (!event) return <QueryScreen query={query} />;

  // An event from a list has no media yet, so that part of the page shows the state of the query.
  const mediaQuery = { ...query, data: event.media };
  const actions = (
    <>
      {isScheduled(event) && (
        <RoundButton
          icon="calendar-plus"
          label={t('deviceCalendar.add')}
          onPress={() => dispatch(addToCalendar([event]))}
        />
      )}
      <RoundButton icon="share-variant-outline" label={t('common.share')} onPress={shareEvent} />
    </>
  );

  return (
    <Screen actions={actions} footer={<AttendanceBar event={event} />}>
      <ScreenList
        query={mediaQuery}
        items={buildGalleryItems(event.media ?? [])}
        renderItem={item => <GalleryItem item={item} eventId={event.id} />}
        header={
          <>
            <EventHeading event={event} />
            <EventFacts event={event} />
          </>
        }
        footer={<ContributorActions event={event} />}
      />
    </Screen>
  );
}
