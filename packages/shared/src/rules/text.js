const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// The Hangul fillers and the empty Braille cell are letters or symbols that render as a space.
const FILLER_PATTERN = /[\u115f\u1160\u2800\u3164\uffa0]/g;
// The group matches an emoji with the selectors, tags and joiner that belong to it.
const EMOJI_OR_INVISIBLE_PATTERN =
  /(\p{Emoji}(?:\ufe0f|[\u{e0020}-\u{e007f}])*(?:\u200d(?=\p{Extended_Pictographic}))?)|\p{Default_Ignorable_Code_Point}/gu;

// NFKD does not decompose these letters.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae' };

/** Removes the invisible characters of pasted text, and normalizes its line breaks and accents. */
export const cleanText = text =>
  text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(FILLER_PATTERN, ' ')
    .replace(EMOJI_OR_INVISIBLE_PATTERN, '$1')
    .normalize()
    .trim();

/** Reduces `text` to lower-case base letters and digits, for search and for duplicate names. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[łøđßæ]/g, letter => BASE_LETTERS[letter])
    .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, '');

/** Returns a predicate for whether a result of foldText contains every word of `query`. */
export function createSearchMatcher(query) {
  const words = cleanText(query)
    .split(/[\s,\p{Pd}]+/u)
    .map(foldText);
  return foldedText => words.every(word => foldedText.includes(word));
}

/** A name without letters or digits folds to '', so it matches only itself. */
export const isSameName = (name, otherName) =>
  (foldText(name) || name) === (foldText(otherName) || otherName);

/** Returns another of `records` with that name, unless the record `id` already has the name too. */
export function findDuplicateRecord({ id, name }, records) {
  const matches = records.filter(record => isSameName(record.name, name));
  return matches.some(record => record.id === id) ? undefined : matches[0];
}
