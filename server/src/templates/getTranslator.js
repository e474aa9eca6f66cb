import { readFileSync } from 'node:fs';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@amberlap/shared';
import { createInstance } from 'i18next';

const readLocale = language =>
  JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url), 'utf8'));

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: readLocale(language) }]),
  ),
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are plain text. Mustache and ical-generator escape them for their formats.
  interpolation: { escapeValue: false },
});

export const getTranslator = language => i18n.getFixedT(language);
