import { addDays, isScheduled } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { Notice } from '../../components/Notice.jsx';
import { selectEvent, selectEvents } from '../../data/slices/catalog.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import {
  formatDatesAndTrack,
  formatEventName,
  formatTitleWithState,
} from '../../i18n/formatters.js';
import { listEventsInRange } from '../../rules/calendarDays.js';

const PAST_DAY_COUNT = 180;
const FUTURE_DAY_COUNT = 14;

/** Names the event `fixedEventId`, or offers the events around today, newest first. */
export function EventField({ fixedEventId }) {
  const options = useFormatOptions();
  const events = useSelector(selectEvents);
  const fixedEvent = useSelector(state => selectEvent(state, fixedEventId));

  const { t, today } = options;

  if (fixedEvent) {
    return (
      <Notice
        icon="flag-checkered"
        title={formatTitleWithState(fixedEvent, options)}
        text={formatDatesAndTrack(fixedEvent, options)}
      />
    );
  }

  const range = { from: addDays(today, -PAST_DAY_COUNT), to: addDays(today, FUTURE_DAY_COUNT) };
  const eventOptions = listEventsInRange(events, range)
    .filter(isScheduled)
    .map(event => ({ value: event.id, label: formatEventName(event, options) }))
    .reverse();

  return (
    <SelectField
      name="eventId"
      label={t('field.event')}
      hint={t('media.eventHint')}
      options={eventOptions}
    />
  );
}
