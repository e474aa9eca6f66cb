import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@amberlap/shared';
import Mustache from 'mustache';

const readLocale = language =>
  JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url), 'utf8'));

const LOCALES = Object.fromEntries(LANGUAGES.map(language => [language, readLocale(language)]));

/** Returns `t(key, values)`. Its result is plain text, which each template escapes for its format. */
export const getTranslator = language => (key, values) => {
  const [group, name] = key.split('.');
  return Mustache.render(LOCALES[language][group][name], values, {}, { escape: String });
};
