// `i18n` is the i18next instance, whose `t` and `language` follow the selected language.
import {
  formatDate,
  formatInstantRange,
  formatPrice,
  getLocalDate,
  getUtcOffset,
  getYear,
} from '@amberlap/shared';
import { getCountryName } from './countries.js';

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');

/** Returns the price, "Free", or null if the event has no price. */
export function formatEventPrice({ priceAmount, priceCurrency }, { t, language }) {
  if (priceAmount === null) return null;
  return priceAmount === 0 ? t('event.free') : formatPrice(priceAmount, priceCurrency, language);
}

/** Returns "UTC+2" if the track's offset at the start differs from the device's, else null. */
export function formatForeignOffset({ start, track }, deviceTimeZone) {
  const offset = getUtcOffset(start, track.timeZone);
  if (offset === getUtcOffset(start, deviceTimeZone)) return null;
  return `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

/** Formats the start and end in the track's zone, with the year unless it is that of `today`. */
export function formatEventSchedule(event, today, { language }) {
  const { timeZone } = event.track;
  const isThisYear = getYear(getLocalDate(event.start, timeZone)) === getYear(today);
  return formatInstantRange(event, {
    timeZone,
    language,
    style: isThisYear ? 'medium' : 'mediumYear',
  });
}

/** Returns the month's name, with the year unless it is that of `today`. */
export const formatMonthLabel = (month, today, { language }) =>
  formatDate(month, getYear(month) === getYear(today) ? 'month' : 'monthYear', language);

export const formatTown = ({ town, country }, { t }) => `${town}, ${getCountryName(country, t)}`;

export const formatTrackLength = ({ lengthM }, { t }) => t('track.lengthValue', { lengthM });

export const formatTrackDetails = (track, i18n) =>
  joinDetails([formatTown(track, i18n), formatTrackLength(track, i18n)]);

export const formatChampionship = ({ name, season }) =>
  name.includes(String(season)) ? name : `${name} ${season}`;
