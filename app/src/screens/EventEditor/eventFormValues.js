import {
  BALTIC_TIME_ZONE,
  countDaysBetween,
  DEFAULT_CURRENCY,
  eventDraftInputSchema,
  eventInputSchema,
  exceedsMaxDuration,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '@amberlap/shared';
import { z } from 'zod';
import { toLocalizedValues } from '../../components/forms/LocalizedTextField.jsx';

// The form holds `start` and `end` as wall-clock `{ date, time }`, so they are the track's local
// time whichever track is selected.
const getTimeZone = (trackId, tracks) =>
  tracks.find(({ id }) => id === trackId)?.timeZone ?? BALTIC_TIME_ZONE;

/** `source` is an event, the payload of a submission, or some of their fields. */
export function toEventFormValues(source, tracks) {
  const timeZone = getTimeZone(source.trackId, tracks);
  const toWallClock = (instant, defaultTime) =>
    instant
      ? { date: getLocalDate(instant, timeZone), time: getLocalTime(instant, timeZone) }
      : { date: '', time: defaultTime };

  return {
    title: toLocalizedValues(source.title),
    type: source.type ?? null,
    trackId: source.trackId ?? null,
    organizerId: source.organizerId ?? null,
    championshipIds: source.championshipIds ?? [],
    classes: source.classes ?? [],
    start: toWallClock(source.start, '09:00'),
    end: toWallClock(source.end, '18:00'),
    priceAmount: String(source.priceAmount ?? ''),
    priceCurrency: source.priceCurrency ?? DEFAULT_CURRENCY,
    info: toLocalizedValues(source.info),
    registrationUrls: (source.registrationUrls ?? []).map(url => ({ url })),
  };
}

export const clearDates = values => ({
  ...values,
  start: { ...values.start, date: '' },
  end: { ...values.end, date: '' },
});

/** Returns the days from the start date to the end date, or undefined if either is missing. */
export const getDaySpan = ({ start, end }) =>
  start.date && end.date ? Math.max(0, countDaysBetween(start.date, end.date)) : undefined;

/** Returns the schema that turns form values into the request body. */
export function createEventFormSchema(tracks, isDraft) {
  function toInput(values) {
    const timeZone = getTimeZone(values.trackId, tracks);
    const fromWallClock = ({ date, time }) => (date ? toInstant(date, time, timeZone) : null);
    return {
      ...values,
      start: fromWallClock(values.start),
      end: fromWallClock(values.end),
      registrationUrls: values.registrationUrls.map(({ url }) => url),
    };
  }

  const completeSchema = eventInputSchema.refine(
    event => !exceedsMaxDuration(event, getTimeZone(event.trackId, tracks)),
    { path: ['end'], error: 'durationTooLong' },
  );
  return z.preprocess(toInput, isDraft ? eventDraftInputSchema : completeSchema);
}

/** Maps a path in the request body to the name of its form field. */
export const toEventFieldName = fieldPath => fieldPath.replace(/^registrationUrls\.\d+$/, '$&.url');
