import {
  BALTIC_TIME_ZONE,
  BIKE_CLASSES,
  formatInstantRange,
  formatPhone,
  LANGUAGES,
} from '@amberlap/shared';
import { getCountryName } from '../../i18n/countries.js';
import { formatChampionship, formatEventPrice } from '../../i18n/formatters.js';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.js';

// Each describe function maps field labels to display text, which is '' for an empty field.

const describeTranslations = (label, texts) =>
  Object.fromEntries(
    LANGUAGES.map(language => [`${label} (${LANGUAGE_NAMES[language]})`, texts[language] ?? '']),
  );

const findRecord = (records, recordId) => records.find(({ id }) => id === recordId);

const formatSchedule = (event, track, { language }) =>
  formatInstantRange(event, { timeZone: track?.timeZone ?? BALTIC_TIME_ZONE, language });

function describeEvent(event, { tracks, organizers, championships }, i18n) {
  const { t } = i18n;
  const track = findRecord(tracks, event.trackId);
  const eventChampionships = championships.filter(({ id }) => event.championshipIds.includes(id));
  const classes = BIKE_CLASSES.filter(bikeClass => event.classes.includes(bikeClass));
  return {
    ...describeTranslations(t('field.title'), event.title),
    [t('field.type')]: t(`eventType.${event.type}`),
    [t('field.track')]: track?.name ?? '',
    [t('field.time')]: formatSchedule(event, track, i18n),
    [t('field.organizer')]: findRecord(organizers, event.organizerId)?.name ?? '',
    [t('field.classes')]: classes.map(bikeClass => t(`bikeClass.${bikeClass}`)).join(', '),
    [t('field.championships')]: eventChampionships.map(formatChampionship).join(', '),
    [t('field.price')]: formatEventPrice(event, i18n) ?? '',
    ...describeTranslations(t('field.info'), event.info),
    [t('field.registrationUrls')]: event.registrationUrls.join('\n'),
  };
}

const describeOrganizer = (organizer, references, { t }) => ({
  [t('field.name')]: organizer.name,
  [t('field.country')]: organizer.country ? getCountryName(organizer.country, t) : '',
  ...describeTranslations(t('field.description'), organizer.description),
  [t('contact.phone')]: organizer.phone ? formatPhone(organizer.phone) : '',
  [t('contact.email')]: organizer.email ?? '',
  [t('contact.website')]: organizer.website ?? '',
  [t('field.socials')]: organizer.socials.map(({ url }) => url).join('\n'),
});

const describeApplication = (
  { kind, organizerId, organizerName, reason },
  { organizers },
  { t },
) => ({
  [t('field.role')]: t(`applicationKind.${kind}`),
  [t('review.existingPage')]: findRecord(organizers, organizerId)?.name ?? '',
  [t('application.newPage')]: organizerName ?? '',
  [t('field.reason')]: reason,
});

const describeMedia = ({ url }, references, { t }) => ({ [t('contact.other')]: url ?? '' });

const describeCancellation = ({ reason, event }, references, i18n) => ({
  [i18n.t('field.reason')]: reason,
  [i18n.t('field.time')]: formatSchedule(event, event.track, i18n),
  [i18n.t('field.track')]: event.track.name,
  [i18n.t('field.organizer')]: event.organizer.name,
});

const DESCRIBE_FUNCTIONS = {
  application: describeApplication,
  event: describeEvent,
  eventEdit: describeEvent,
  cancellation: describeCancellation,
  organizer: describeOrganizer,
  media: describeMedia,
};

/**
 * Lists a review item's non-empty fields as `{ label, text }`. In an edit, the changed fields come
 * first and also have `publishedText`.
 */
export function listReviewFields({ kind, payload, publishedVersion }, references, i18n) {
  const describeRecord = record => DESCRIBE_FUNCTIONS[kind](record, references, i18n);
  const isCancellation = kind === 'cancellation';
  const texts = describeRecord(isCancellation ? { ...payload, event: publishedVersion } : payload);
  const publishedTexts =
    publishedVersion && !isCancellation ? describeRecord(publishedVersion) : texts;

  const changedFields = [];
  const otherFields = [];
  for (const [label, text] of Object.entries(texts)) {
    const publishedText = publishedTexts[label];
    if (text !== publishedText) changedFields.push({ label, text, publishedText });
    else if (text !== '') otherFields.push({ label, text });
  }
  return [...changedFields, ...otherFields];
}
