import { findPhoneNumbersInText } from 'libphonenumber-js';
import { LinkifyIt } from 'linkify-it';

// Without a scheme, the library recognizes only country codes and the oldest generic domains.
const EXTRA_TOP_LEVEL_DOMAINS = ['app', 'club', 'events', 'example', 'gle', 'racing', 'team'];

const linkify = new LinkifyIt({ fuzzyLink: true })
  .tlds(EXTRA_TOP_LEVEL_DOMAINS, true)
  .add('ftp:', null)
  .add('//', null);

export const containsLink = text => linkify.test(text);

function findLinks(text) {
  const addresses = (linkify.match(text) ?? []).map(({ index, lastIndex, schema, url }) => ({
    startIndex: index,
    endIndex: lastIndex,
    url: schema === '' ? url.replace('http:', 'https:') : url,
  }));
  const phoneNumbers = findPhoneNumbersInText(text)
    // The digits after a slash are another line, which the parser would append to the number.
    .filter(({ startsAt, endsAt }) => !text.slice(startsAt, endsAt).includes('/'))
    .map(({ startsAt, endsAt, number }) => ({
      startIndex: startsAt,
      endIndex: endsAt,
      url: `tel:${number.number}`,
    }));
  return [...addresses, ...phoneNumbers].sort((a, b) => a.startIndex - b.startIndex);
}

/**
 * Splits `text` into `{ text, url }` segments. `url` is set for a web address, an email address or
 * an international phone number, and is null for the text between them.
 */
export function splitTextLinks(text) {
  const segments = [];
  let index = 0;
  for (const { startIndex, endIndex, url } of findLinks(text)) {
    if (startIndex < index) continue;
    segments.push(
      { text: text.slice(index, startIndex), url: null },
      { text: text.slice(startIndex, endIndex), url },
    );
    index = endIndex;
  }
  segments.push({ text: text.slice(index), url: null });
  return segments.filter(segment => segment.text !== '');
}
