import { expect, test } from 'vitest';
import { getLocalizedText, matchLanguage } from './languages.js';

test.each([
  [['lv', 'en'], 'lv'],
  [['ru', 'et'], 'et'],
  [['en', 'lt'], 'en'],
  [['fi'], 'en'],
])('matches the device languages %j to %s', (languageCodes, expectedLanguage) => {
  expect(matchLanguage(languageCodes)).toBe(expectedLanguage);
});

test.each([
  [{ en: 'Cup', lt: 'Taurė' }, 'Taurė'],
  [{ lv: 'Kauss', en: 'Cup' }, 'Cup'],
  [{ lv: 'Kauss' }, 'Kauss'],
  [{}, ''],
])('shows a Lithuanian reader %j as %j', (texts, expectedText) => {
  expect(getLocalizedText(texts, 'lt')).toBe(expectedText);
});
