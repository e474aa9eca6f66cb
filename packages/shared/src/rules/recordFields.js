// The fields by which edits are compared, merged and reviewed.
import { dequal } from 'dequal';
import { LANGUAGES } from '../constants.js';

const listLanguageFields = name => LANGUAGES.map(language => `${name}.${language}`);

/** Each language of a text is one field, and each list is one field. */
export const RECORD_FIELDS = {
  event: [
    ...listLanguageFields('title'),
    'type',
    'schedule',
    'organizerId',
    'classes',
    'championshipIds',
    'priceAmount',
    'priceCurrency',
    'isMinimumPrice',
    'registrationDeadline',
    'registrationUrls',
    ...listLanguageFields('info'),
  ],
  organizer: [
    'name',
    'logoPath',
    'country',
    ...listLanguageFields('description'),
    'phone',
    'email',
    'website',
    'contacts',
    'socials',
  ],
  track: ['name', 'country', 'town', 'lat', 'lng', 'lengthM', 'website', 'timeZone'],
  championship: ['name', 'season'],
};

const UNORDERED_FIELDS = ['classes', 'championshipIds'];

/** Lists the dotted input paths of `field`. A mix of two schedules would be one that nobody chose. */
export const listFieldPaths = field =>
  field === 'schedule' ? ['start', 'end', 'trackId'] : [field];

/** Returns the value at a dotted `path`. A missing translation is null. */
export function readPath(record, path) {
  const [key, language] = path.split('.');
  return language ? (record[key][language] ?? null) : record[key];
}

function readField(record, field) {
  if (UNORDERED_FIELDS.includes(field)) return [...record[field]].sort();
  // The tracks that migrations insert have websites without the trailing slash that input gets.
  if (field === 'website') return record.website && new URL(record.website).href;
  return listFieldPaths(field).map(path => readPath(record, path));
}

/** Lists those of `fields` in which `input` differs from `record`. An omitted field does not. */
export function listChangedFields(fields, record, input) {
  const completeInput = { ...record, ...input };
  return fields.filter(field => !dequal(readField(record, field), readField(completeInput, field)));
}

/** Returns a copy of `record` with the values that `source` has at the dotted `paths`. */
export function copyPaths(record, source, paths) {
  const result = { ...record };
  for (const [key, language] of paths.map(path => path.split('.'))) {
    result[key] = language ? { ...result[key], [language]: source[key][language] } : source[key];
  }
  return result;
}

export const applyFields = (record, source, fields) =>
  copyPaths(record, source, fields.flatMap(listFieldPaths));
