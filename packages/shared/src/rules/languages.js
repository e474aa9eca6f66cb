import { DEFAULT_LANGUAGE, LANGUAGES } from '../constants.js';

/** Returns the first supported language in `languageCodes`, or English. */
export const matchLanguage = languageCodes =>
  languageCodes.find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;

/** Returns the text in `language`, else in English, else in any language, else ''. */
export const getLocalizedText = (texts, language) =>
  [language, ...LANGUAGES].map(code => texts[code]).find(Boolean) ?? '';
