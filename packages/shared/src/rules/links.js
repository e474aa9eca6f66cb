import { formatHostName, parseHostName } from './hostNames.js';
import { getSocialKind } from './socialNetworks.js';

// The groups are the scheme, the host, and the port with everything after it.
const URL_PATTERN = /^(?:(https?):\/\/)?([^\s/?#:@]+)((?::\d+)?(?:[/?#]\S*)?)$/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?]+$/;
const IP_ADDRESS_PATTERN = /^(\d{1,3}\.){3}\d{1,3}$/;

// A link that is copied out of these services carries its destination in a query parameter.
const REDIRECT_PAGES = [
  { pattern: /^[\w.]*\b(facebook|messenger)\.com\/l\.php$/, parameter: 'u' },
  { pattern: /^l\.instagram\.com\/$/, parameter: 'u' },
  { pattern: /^www\.(google\.com\/url|youtube\.com\/redirect)$/, parameter: 'q' },
  { pattern: /^\w+\.safelinks\.protection\.outlook\.com\/$/, parameter: 'url' },
];

function findRedirectDestination({ hostname, pathname, searchParams }) {
  const page = REDIRECT_PAGES.find(({ pattern }) => pattern.test(hostname + pathname));
  return page && searchParams.get(page.parameter);
}

/** Returns the normalized https URL for `text`, which may omit the scheme, or null. */
export function parseHttpsUrl(text) {
  const match = URL_PATTERN.exec(text.trim().replace(TRAILING_PUNCTUATION_PATTERN, ''));
  if (!match) return null;

  const [, scheme = 'https', typedHost, suffix] = match;
  const host = IP_ADDRESS_PATTERN.test(typedHost) ? typedHost : parseHostName(typedHost);
  if (!host || !URL.canParse(`https://${host}${suffix}`)) return null;

  const url = new URL(`https://${host}${suffix}`);
  const destination = findRedirectDestination(url);
  if (destination) return parseHttpsUrl(destination);

  // Every known network serves https; another host may not.
  const supportsHttps = scheme.toLowerCase() === 'https' || getSocialKind(url.href) !== 'other';
  return supportsHttps ? url.href : null;
}

export const getDisplayHost = url => formatHostName(new URL(url).hostname.replace(/^www\./, ''));

// Unlike decodeURIComponent, URLSearchParams does not throw for a malformed escape sequence.
export const decodeUrlText = text =>
  new URLSearchParams(`text=${text.replace(/[&+]/g, encodeURIComponent)}`).get('text');

/** Returns the host of `url`, with the rest of it if another of `allUrls` has the same host. */
export function getLinkLabel(url, allUrls) {
  const host = getDisplayHost(url);
  if (!allUrls.some(other => other !== url && getDisplayHost(other) === host)) return host;
  const { pathname, search, hash } = new URL(url);
  return host + decodeUrlText(pathname.replace(/\/$/, '') + search + hash);
}
