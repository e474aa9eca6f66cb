const SOCIAL_DOMAINS = {
  facebook: ['facebook.com', 'fb.com', 'fb.me'],
  instagram: ['instagram.com'],
  youtube: ['youtube.com', 'youtu.be'],
  tiktok: ['tiktok.com'],
  x: ['x.com', 'twitter.com'],
  telegram: ['t.me', 'telegram.me'],
  whatsapp: ['wa.me', 'whatsapp.com'],
};

export const SOCIAL_KINDS = [...Object.keys(SOCIAL_DOMAINS), 'other'];

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const HOSTNAME_PATTERN = /^[^.]+(\.[^.]+)+$/;

/** Returns the normalized https URL for `text`, which may omit the scheme, or null. */
export function parseHttpsUrl(text) {
  const trimmedText = text.trim();
  // The URL parser drops whitespace and a leading "@", which would hide a typing error.
  if (/\s|^@/.test(trimmedText)) return null;

  const absoluteUrl = SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`;
  if (!URL.canParse(absoluteUrl)) return null;

  const url = new URL(absoluteUrl);
  const hasCredentials = url.username !== '' || url.password !== '';
  const isValid =
    url.protocol === 'https:' && !hasCredentials && HOSTNAME_PATTERN.test(url.hostname);
  return isValid ? url.href : null;
}

export const getDisplayHost = url => new URL(url).hostname.replace(/^www\./, '');

/** Returns the member of SOCIAL_KINDS that the host name of `url` belongs to. */
export function getSocialKind(url) {
  const { hostname } = new URL(url);
  const isInDomain = domain => hostname === domain || hostname.endsWith(`.${domain}`);
  return Object.keys(SOCIAL_DOMAINS).find(kind => SOCIAL_DOMAINS[kind].some(isInDomain)) ?? 'other';
}

// These hosts and first path segments carry opaque identifiers instead of account names.
const OPAQUE_HOSTS = ['youtu.be', 'chat.whatsapp.com', 'vm.tiktok.com', 'vt.tiktok.com'];
const OPAQUE_SEGMENT_PATTERN =
  /^(\+.*|.*\.php|channel|events|i|joinchat|live|message|p|playlist|reels?|send|share|shorts|watch)$/;
// The account name follows these path segments.
const NAME_PREFIX_SEGMENTS = ['c', 'groups', 'pages', 'people', 's', 'user'];

/** Returns the account name in a social link ("@club"), or its host if it names no account. */
export function getSocialHandle({ kind, url }) {
  const host = getDisplayHost(url);
  const [firstSegment, secondSegment] = new URL(url).pathname.split('/').filter(Boolean);
  const segment = NAME_PREFIX_SEGMENTS.includes(firstSegment) ? secondSegment : firstSegment;
  const isOpaque = !segment || OPAQUE_HOSTS.includes(host) || OPAQUE_SEGMENT_PATTERN.test(segment);
  if (kind === 'other' || isOpaque) return host;

  // Unlike decodeURIComponent, URLSearchParams does not throw for a malformed escape sequence.
  const name = new URLSearchParams(`name=${segment}`).get('name').replace(/^@/, '');
  if (kind === 'facebook') return name;
  return kind === 'whatsapp' ? `+${name}` : `@${name}`;
}
