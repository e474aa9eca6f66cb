import { decodeUrlText, parseHttpsUrl } from './links.js';
import { parsePhone } from './phone.js';
import { getSocialKind, SOCIAL_NETWORKS } from './socialNetworks.js';
import { containsLink } from './textLinks.js';

const HANDLE_PATTERN = /^@?([\p{L}\d_][\p{L}\d_.-]*)$/u;

function parseHandle(text, kind) {
  const handle =
    kind === 'whatsapp' ? parsePhone(text).phone?.slice(1) : HANDLE_PATTERN.exec(text)?.[1];
  if (!handle) return { errorCode: kind === 'whatsapp' ? 'invalidPhone' : 'invalidHandle' };
  return { social: { kind, url: parseHttpsUrl(SOCIAL_NETWORKS[kind].profileUrl + handle) } };
}

/**
 * Parses a link, or a handle on the network `kind`, which is optional. Returns
 * `{ social: { kind, url } }`, or `{ errorCode }` from FIELD_ERROR_CODES.
 */
export function parseSocialLink(text, kind) {
  const url = parseHttpsUrl(text);
  const linkResult = url
    ? { social: { kind: getSocialKind(url), url } }
    : { errorCode: 'httpsRequired' };
  const hasLinkSyntax = /[/:]|^www\./i.test(text);
  if (hasLinkSyntax || kind === 'other') return linkResult;
  if (kind) return parseHandle(text, kind);

  // Handles may contain periods, so "zaibo.moto" is not taken for a host name.
  return url && containsLink(text) ? linkResult : { errorCode: 'networkRequired' };
}

/** Returns the account name in a social link ("@club"), or null if it is not a profile's URL. */
export function getSocialHandle({ kind, url }) {
  if (kind === 'other') return null;

  const { profilePattern, reservedPattern, handlePrefix } = SOCIAL_NETWORKS[kind];
  const { hostname, pathname } = new URL(url);
  const address = hostname.replace(/^(www|m)\./, '') + pathname.replace(/\/$/, '');
  const handle = profilePattern.exec(address)?.[1];
  return handle && !reservedPattern?.test(handle) ? handlePrefix + decodeUrlText(handle) : null;
}
