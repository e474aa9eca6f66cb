import {
  BIKE_CLASSES,
  formatDate,
  formatEmail,
  formatInstantRange,
  formatPhone,
  formatPrice,
  listDirectContacts,
  readPath,
} from '@amberlap/shared';
import { getEventTimeZone } from '../rules/scheduleValues.js';
import { getCountryName } from './countries.js';
import {
  formatChampionship,
  formatEventName,
  formatTrackLength,
  joinDetails,
} from './formatters.js';
import { LANGUAGE_NAMES } from './languageNames.js';

const formatName = (record, { t }) => record?.name ?? t('review.missingRecord');

function formatSchedule(event, options) {
  const track = options.references.tracks[event.trackId];
  const timeZone = getEventTimeZone(event, options.references.tracks);
  return `${formatInstantRange(event, { timeZone, language: options.language })}\n${formatName(track, options)}`;
}

const formatContact = (contact, { t }) =>
  joinDetails([
    t(`contactRole.${contact.role}`),
    contact.name,
    ...listDirectContacts(contact).map(({ text }) => text),
  ]);

/** Formats the values that are not shown as they are. Each takes `(value, options, record)`. */
const VALUE_FORMATTERS = {
  type: (type, { t }) => t(`eventType.${type}`),
  kind: (kind, { t }) => t(`applicationKind.${kind}`),
  schedule: formatSchedule,
  organizerId: (id, options) => formatName(options.references.organizers[id], options),
  classes: (classes, { t }) =>
    BIKE_CLASSES.filter(name => classes.includes(name))
      .map(name => t(`bikeClass.${name}`))
      .join(', '),
  championshipIds: (ids, { t, references: { championships } }) =>
    ids
      .map(id =>
        id in championships ? formatChampionship(championships[id]) : t('review.missingRecord'),
      )
      .join(', '),
  priceAmount: (amount, { language }, event) => formatPrice(amount, event.priceCurrency, language),
  isMinimumPrice: (isMinimum, { t }) => (isMinimum ? t('common.yes') : ''),
  registrationDeadline: (date, { language }) => formatDate(date, 'mediumYear', language),
  registrationUrls: urls => urls.join('\n'),
  replacementId(id, options) {
    const event = options.references.events.get(id);
    return event ? formatEventName(event, options) : options.t('review.missingRecord');
  },
  logoPath: (path, { t }) => t('field.image'),
  country: (country, { t }) => getCountryName(country, t),
  phone: formatPhone,
  email: formatEmail,
  contacts: (contacts, options) =>
    contacts.map(contact => formatContact(contact, options)).join('\n'),
  socials: socials => socials.map(({ url }) => url).join('\n'),
  lengthM: (lengthM, options) => formatTrackLength({ lengthM }, options),
};

/** `field` is a member of RECORD_FIELDS, or another key of a submission's payload. */
export function formatFieldLabel(field, { t }) {
  const [name, language] = field.split('.');
  return language ? `${t(`field.${name}`)} (${LANGUAGE_NAMES[language]})` : t(`field.${name}`);
}

/** Returns the field's value as text, or '' if it is empty. `options` also has `references`. */
export function formatFieldValue(field, record, options) {
  const value = field === 'schedule' ? record : readPath(record, field);
  if (value === null || value === undefined) return '';
  return (VALUE_FORMATTERS[field] ?? String)(value, options, record);
}
