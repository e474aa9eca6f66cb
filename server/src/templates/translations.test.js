import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

/** Maps each translation key to the placeholders of its text. */
function readPlaceholders(language) {
  const groups = JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url)));
  const entries = Object.entries(groups).flatMap(([group, texts]) =>
    Object.entries(texts).map(([name, text]) => [
      `${group}.${name}`,
      text.match(/{{\w+}}/g)?.sort(),
    ]),
  );
  return Object.fromEntries(entries);
}

test.each(['lv', 'lt', 'et'])('%s has every English text with the same placeholders', language => {
  expect(readPlaceholders(language)).toStrictEqual(readPlaceholders('en'));
});
