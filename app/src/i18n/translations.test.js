import { FIELD_ERROR_CODES, LANGUAGES, RECORD_FIELDS } from '@amberlap/shared';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SUBMISSION_KINDS } from '../rules/submissionKinds.js';
import { createI18n } from './createI18n.js';

const ROOT_DIRECTORY = join(__dirname, '../../..');
// The only shared module that translates, with the locales of either side.
const SHARED_SOURCE = readFileSync(
  join(ROOT_DIRECTORY, 'packages/shared/src/rules/price.js'),
  'utf8',
);
const PLURAL_SUFFIX_PATTERN = /_(zero|one|few|many|other)$/;

/** Lists `[key, text]`, with plural suffixes. */
function readTranslations(localeDirectory, language) {
  const groups = JSON.parse(
    readFileSync(join(ROOT_DIRECTORY, localeDirectory, `${language}.json`), 'utf8'),
  );
  return Object.entries(groups).flatMap(([group, texts]) =>
    Object.entries(texts).map(([name, text]) => [`${group}.${name}`, text]),
  );
}

function readSource(sourceDirectory) {
  const directory = join(ROOT_DIRECTORY, sourceDirectory);
  return readdirSync(directory, { recursive: true })
    .filter(path => /(?<!\.test)\.jsx?$/.test(path))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

const listPlaceholders = text => (text.match(/{{.*?}}/g) ?? []).sort();

describe.each([
  ['app/src', 'app/src/i18n/locales', []],
  ['server/src', 'server/src/locales', ['home', 'privacy', 'terms', 'support']],
])('%s', (sourceDirectory, localeDirectory, computedGroups) => {
  const englishEntries = readTranslations(localeDirectory, 'en');
  const englishKeys = englishEntries.map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
  const source = readSource(sourceDirectory) + SHARED_SOURCE;

  test.each(LANGUAGES)('%s has every key, plural form and placeholder', language => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedEntries = englishEntries.flatMap(([key, text]) =>
      pluralCategories.map(category => [
        key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        listPlaceholders(text),
      ]),
    );
    const entries = readTranslations(localeDirectory, language).map(([key, text]) => [
      key,
      listPlaceholders(text),
    ]);
    expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
  });

  test('every literal key in the source has a translation', () => {
    const sourceKeys = source.match(/(?<=')[a-z]\w+\.(?!com'|jpg|mustache|svg)[a-zA-Z]+(?=')/g);
    expect(sourceKeys.filter(key => !englishKeys.includes(key) && key !== 'app.amberlap')).toEqual(
      [],
    );
  });

  test('every translation is used', () => {
    const isUsed = key =>
      computedGroups.includes(key.split('.')[0]) ||
      [`'${key}'`, `\`${key.split('.')[0]}.$`, `, '${key.split('.')[0]}', t)`].some(text =>
        source.includes(text),
      );
    expect(englishKeys.filter(key => !isUsed(key))).toEqual([]);
  });
});

test('every field error code has a translation', () => {
  const i18n = createI18n('en');
  expect(FIELD_ERROR_CODES.filter(code => !i18n.exists(`fieldError.${code}`))).toEqual([]);
});

test('every field that Review can show has a label', () => {
  const i18n = createI18n('en');
  const fields = [
    ...Object.values(RECORD_FIELDS),
    ...Object.values(SUBMISSION_KINDS).map(kind => kind.reviewFields),
  ].flat();
  expect(fields.filter(field => !i18n.exists(`field.${field.split('.')[0]}`))).toEqual([]);
});

// App Store Connect requires a purpose string for each API that a linked library refers to.
test.each(['Info.plist', ...LANGUAGES.map(language => `${language}.lproj/InfoPlist.strings`)])(
  '%s has every purpose string',
  path => {
    const text = readFileSync(join(ROOT_DIRECTORY, 'app/ios/Amberlap', path), 'utf8');
    expect(text.match(/(?<=NS)\w+(?=UsageDescription)/g)).toEqual([
      'CalendarsFullAccess',
      'Calendars',
      'Camera',
      'PhotoLibrary',
      'RemindersFullAccess',
      'Reminders',
    ]);
  },
);

test.each([
  ['lv', '0 braucēju, 1 braucējs, 2 braucēji, 10 braucēju, 11 braucēju, 21 braucējs'],
  ['lt', '0 dalyvių, 1 dalyvis, 2 dalyviai, 10 dalyvių, 11 dalyvių, 21 dalyvis'],
])('rider counts have the plural forms of %s', (language, expectedText) => {
  const { t } = createI18n(language);
  const texts = [0, 1, 2, 10, 11, 21].map(count => t('event.riderCount', { count }));
  expect(texts.join(', ').replaceAll('\u00a0', ' ')).toBe(expectedText);
});
