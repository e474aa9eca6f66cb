import { formatNearDate } from '@amberlap/shared';
import { Notice } from '../../components/Notice.jsx';
import { formatEventName, joinDetails } from '../../i18n/formatters.js';
import { listDateRanges, listOverlappingEvents } from './reviewContent.js';

/** The dates of a series, and the other events on the dates of the submitted `event`. */
export function DateNotices({ item, event, isScheduleNew, options }) {
  const { t, references } = options;
  const ranges = listDateRanges(event, item.seriesDates, references.tracks);
  const otherEvents = isScheduleNew
    ? listOverlappingEvents(item, { trackId: event.trackId, ranges, events: references.events })
    : [];

  return (
    <>
      {otherEvents.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('review.overlap')}
          text={otherEvents
            .map(other => joinDetails([formatEventName(other, options), other.organizer.name]))
            .join('\n')}
        />
      )}
      {ranges.length > 1 && (
        <Notice
          icon="calendar-multiple"
          title={t('series.dateCount', { count: ranges.length })}
          text={joinDetails(ranges.map(({ from }) => formatNearDate(from, 'medium', options)))}
        />
      )}
    </>
  );
}
