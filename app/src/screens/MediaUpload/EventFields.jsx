import { addDays, formatDateRange, getLocalizedText, isScheduled } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { QueryState } from '../../components/layout/QueryState.jsx';
import { Notice } from '../../components/Notice.jsx';
import { eventsApi } from '../../data/api/eventsApi.js';
import { useEventQuery } from '../../data/recordQueries.js';
import { selectToday } from '../../data/slices/clock.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { joinDetails } from '../../i18n/formatters.js';

const PAST_DAY_COUNT = 180;
const FUTURE_DAY_COUNT = 14;

const describeEvent = (event, language) =>
  joinDetails([
    getLocalizedText(event.title, language),
    formatDateRange(event, { language: language, today: event.firstDate }),
  ]);

export function FixedEvent({ eventId }) {
  const { i18n } = useTranslation();
  const { data: event } = useEventQuery(eventId);
  return (
    event && (
      <Notice
        icon="flag-checkered"
        title={describeEvent(event, i18n.language)}
        text={event.track.name}
      />
    )
  );
}

/** Offers the events around today, newest first. Any other event has Add media on its own page. */
export function EventSelectField() {
  const { t, i18n } = useTranslation();
  const today = useSelector(selectToday);
  const query = useCachedQuery(eventsApi.getEvents, {
    from: addDays(today, -PAST_DAY_COUNT),
    to: addDays(today, FUTURE_DAY_COUNT),
  });

  if (!query.data) return <QueryState query={query} />;

  const options = query.data
    .filter(isScheduled)
    .map(event => ({
      value: event.id,
      label: joinDetails([describeEvent(event, i18n.language), event.track.name]),
    }))
    .reverse();
  return (
    <SelectField
      name="eventId"
      label={t('field.event')}
      hint={t('media.eventHint')}
      options={options}
    />
  );
}
