// The last parameter of each function is `{ t, language, today }`, as useFormatOptions returns it.
import {
  findChangedPart,
  formatDate,
  formatDateRange,
  formatInstantRange,
  formatNearDate,
  getEventState,
  getLocalDate,
  getLocalizedText,
  getLocalSchedule,
  getLocalTime,
  getUtcOffset,
  getYear,
} from '@amberlap/shared';
import { SUBMISSION_KINDS } from '../rules/submissionKinds.js';
import { getCountryName } from './countries.js';

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');

/** Returns the title, after "Cancelled:" or "Postponed:" unless the event takes place. */
export function formatTitleWithState(event, { t, language }) {
  const title = getLocalizedText(event.title, language);
  const { name, isScheduled } = getEventState(event);
  return isScheduled ? title : `${t(`eventState.${name}`)}: ${title}`;
}

export const formatDatesAndTrack = (event, options) =>
  joinDetails([formatDateRange(event, options), event.track.name]);

export const formatEventName = (event, options) =>
  joinDetails([formatTitleWithState(event, options), formatDatesAndTrack(event, options)]);

/** Describes the event's previous schedule by the most important part that differs, or returns null. */
export function formatPreviousSchedule(event, options) {
  const { t, language } = options;
  const { previousStart: start, previousEnd: end, previousTimeZone } = event;
  if (!start) return null;

  const previous = getLocalSchedule({ start, end }, previousTimeZone);
  const isSameYear = getYear(previous.firstDate) === getYear(event.firstDate);
  switch (findChangedPart(previous, getLocalSchedule(event, event.track.timeZone))) {
    case 'firstDate':
      return t('event.movedFrom', {
        value: isSameYear
          ? formatNearDate(previous.firstDate, 'short', options)
          : formatDate(previous.firstDate, 'shortYear', language),
      });
    case 'lastDate':
      return t('event.was', { value: formatDateRange(previous, options) });
    case 'startTime':
      return t('event.movedFrom', { value: previous.startTime });
    case 'endTime':
      return t('event.was', { value: `${previous.startTime}–${previous.endTime}` });
    default:
      return null;
  }
}

/** Returns "UTC+2" if the track's offset at the start differs from the device's, else null. */
export function formatForeignOffset({ start, track }, deviceTimeZone) {
  const offset = getUtcOffset(start, track.timeZone);
  if (offset === getUtcOffset(start, deviceTimeZone)) return null;
  return `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

export const formatStartTime = (event, deviceTimeZone) =>
  [getLocalTime(event.start, event.track.timeZone), formatForeignOffset(event, deviceTimeZone)]
    .filter(Boolean)
    .join(' ');

/** Formats the start and end in the track's zone, with the year unless it is that of `today`. */
export function formatEventSchedule(event, { language, today }) {
  const { timeZone } = event.track;
  const isThisYear = getYear(getLocalDate(event.start, timeZone)) === getYear(today);
  return formatInstantRange(event, {
    timeZone,
    language,
    style: isThisYear ? 'medium' : 'mediumYear',
  });
}

/** Returns the month's name, with the year unless it is that of `today`. */
export const formatMonthLabel = (month, { language, today }) =>
  formatDate(month, getYear(month) === getYear(today) ? 'month' : 'monthYear', language);

export const formatTown = ({ town, country }, { t }) => `${town}, ${getCountryName(country, t)}`;

export const formatTrackLength = ({ lengthM }, { t }) => t('track.lengthValue', { lengthM });

export const formatTrackDetails = (track, i18n) =>
  joinDetails([formatTown(track, i18n), formatTrackLength(track, i18n)]);

export const formatChampionship = ({ name, season }) =>
  name.includes(String(season)) ? name : `${name} ${season}`;

export const formatSubmissionTitle = ({ subject, payload }, { t, language }) =>
  subject ? getLocalizedText(subject, language) : t(`applicationKind.${payload.kind}`);

export const formatSubmissionKind = ({ kind, payload = {} }, { t }) =>
  t(SUBMISSION_KINDS[kind].getNameKey?.(payload) ?? `submissionKind.${kind}`);
