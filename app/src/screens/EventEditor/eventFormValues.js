import {
  countDaysBetween,
  DEFAULT_CURRENCY,
  eventDraftInputSchema,
  validateInput,
} from '@amberlap/shared';
import { toLocalizedValues } from '../../components/forms/LocalizedTextField.jsx';
import { toScheduleInput, toScheduleValues } from '../../rules/scheduleValues.js';

/** `payload` is that of a submission, or some of its fields. A draft has the values as typed. */
export const fromPayload = (payload, tracks) => ({
  baseRevision: payload.baseRevision,
  title: toLocalizedValues(payload.title),
  type: payload.type ?? null,
  ...toScheduleValues(payload, tracks),
  additionalDates: payload.additionalDates ?? [],
  organizerId: payload.organizerId ?? null,
  classes: payload.classes ?? [],
  championshipIds: payload.championshipIds ?? [],
  priceAmount: String(payload.priceAmount ?? ''),
  priceCurrency: payload.priceCurrency ?? DEFAULT_CURRENCY,
  isMinimumPrice: payload.isMinimumPrice ?? false,
  registrationUrls: payload.registrationUrls ?? [],
  info: toLocalizedValues(payload.info),
  changeNote: payload.changeNote ?? '',
  shouldApplyToSeries: payload.shouldApplyToSeries ?? false,
  ...payload.formValues,
});

/** The published note belongs to an earlier edit, so the form starts without one. */
export const fromPublishedEvent = (event, tracks) =>
  fromPayload({ ...event, baseRevision: event.revision, changeNote: null }, tracks);

/** Returns the values of a new event with the same content and times, and no dates. */
export const toDuplicateValues = values => ({
  ...values,
  baseRevision: undefined,
  start: { ...values.start, date: null },
  end: { ...values.end, date: null },
  additionalDates: [],
  registrationDeadline: null,
  changeNote: '',
  shouldApplyToSeries: false,
});

export const getDaySpan = ({ start, end }) =>
  start.date && end.date ? Math.max(0, countDaysBetween(start.date, end.date)) : 0;

/** Lists the first date of every event that the form would create, earliest first. */
export const listFirstDates = (startDate, additionalDates) =>
  [...new Set([startDate, ...additionalDates])].filter(Boolean).sort();

/** A draft needs a valid title. Any other invalid field is kept only in `formValues`. */
export function toDraftInput(values, tracks) {
  const input = toScheduleInput(values, tracks);
  const { fieldErrors = {} } = validateInput(eventDraftInputSchema, input);
  const invalidNames = Object.keys(fieldErrors).map(path => path.split('.')[0]);
  const validEntries = Object.entries(input).filter(([name]) => !invalidNames.includes(name));
  return {
    ...Object.fromEntries(validEntries),
    title: values.title,
    formValues: values,
    isDraft: true,
  };
}
