import { formatEmail, getMailtoUrl } from './email.js';
import { getLinkLabel } from './links.js';
import { formatPhone } from './phone.js';
import { getSocialHandle } from './socialLinks.js';
import { SOCIAL_NETWORKS } from './socialNetworks.js';

/** Lists the phone number and email address of an organizer or person as `{ kind, text, url }`. */
export const listDirectContacts = ({ phone, email }) =>
  [
    phone && { kind: 'phone', text: formatPhone(phone), url: `tel:${phone}` },
    email && { kind: 'email', text: formatEmail(email), url: getMailtoUrl(email) },
  ].filter(Boolean);

/**
 * Lists an organizer's links as `{ kind, text, url, networkName? }`. `kind` is 'website' or a
 * member of SOCIAL_KINDS.
 */
export function listOnlineContacts({ website, socials }) {
  const urls = [website, ...socials.map(social => social.url)].filter(Boolean);
  return [
    website && { kind: 'website', text: getLinkLabel(website, urls), url: website },
    ...socials.map(social => ({
      ...social,
      text: getSocialHandle(social) ?? getLinkLabel(social.url, urls),
      networkName: SOCIAL_NETWORKS[social.kind]?.name,
    })),
  ].filter(Boolean);
}

export const listContacts = organizer => [
  ...listDirectContacts(organizer),
  ...listOnlineContacts(organizer),
];
