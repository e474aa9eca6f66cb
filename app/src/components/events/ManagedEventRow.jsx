import { formatDateRange, hasDate } from '@amberlap/shared';
import { useAttendeeCountText } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { joinDetails } from '../../i18n/formatters.js';
import { DateColumn } from './DateColumn.jsx';
import { EventRow } from './EventRow.jsx';

/** An EventRow on a contributor's screen, where no heading gives its month. */
export function ManagedEventRow({ event, ...rowProps }) {
  const options = useFormatOptions();
  const attendeeCountText = useAttendeeCountText(event);

  return (
    <EventRow
      event={event}
      dateColumn={<DateColumn date={hasDate(event) && event.firstDate} captionStyle="monthShort" />}
      detail={joinDetails([formatDateRange(event, options), attendeeCountText])}
      {...rowProps}
    />
  );
}
