import { getEventShareUrl, isScheduled } from '@amberlap/shared';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { ReportRow } from '../../components/ReportRow.jsx';
import { selectEvent } from '../../data/slices/catalog.js';
import { useRecordQuery } from '../../hooks/queryHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatDatesAndTrack, formatTitleWithState } from '../../i18n/formatters.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { addToCalendar } from '../../services/calendarEntries.js';
import { shareLines } from '../../services/links.js';
import { AttendanceBar } from './AttendanceBar.jsx';
import { buildGalleryItems } from './buildGalleryItems.js';
import { ContributorActions } from './ContributorActions.jsx';
import { EventFacts } from './EventFacts.jsx';
import { EventHeading } from './EventHeading.jsx';
import { GalleryItem } from './GalleryItem.jsx';
import { useEventMedia } from './useEventMedia.js';

export function EventScreen({ route }) {
  const { eventId } = route.params;
  const options = useFormatOptions();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const event = useSelector(state => selectEvent(state, eventId));
  const query = useRecordQuery(event);
  const mediaQuery = useEventMedia(eventId);

  const { t } = options;

  if (!event) return <QueryScreen query={query} />;

  const lines = [
    formatTitleWithState(event, options),
    formatDatesAndTrack(event, options),
    getEventShareUrl(apiUrl, eventId),
  ];
  const actions = (
    <>
      {isScheduled(event) && (
        <RoundButton
          icon="calendar-plus"
          label={t('deviceCalendar.add')}
          onPress={() => dispatch(addToCalendar(event))}
        />
      )}
      <RoundButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => dispatch(shareLines(lines))}
      />
    </>
  );

  return (
    <Screen query={mediaQuery} actions={actions} footer={<AttendanceBar event={event} />}>
      <ScreenList
        query={{ ...query, refetch: mediaQuery.refetch }}
        items={buildGalleryItems(mediaQuery.data?.media ?? [])}
        emptyState={
          !mediaQuery.data && mediaQuery.error ? (
            <EmptyState title={t('media.unavailable')} />
          ) : null
        }
        renderItem={item => <GalleryItem item={item} eventId={event.id} />}
        header={
          <>
            <EventHeading event={event} />
            <EventFacts event={event} />
          </>
        }
        footer={
          <>
            <ContributorActions event={event} />
            <ReportRow lines={lines} />
          </>
        }
      />
    </Screen>
  );
}
