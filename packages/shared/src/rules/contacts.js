import { getDisplayHost, getSocialHandle } from './links.js';
import { formatPhone } from './phone.js';

// Brand names, which are the same in every language.
const NETWORK_NAMES = {
  facebook: 'Facebook',
  instagram: 'Instagram',
  youtube: 'YouTube',
  tiktok: 'TikTok',
  x: 'X',
  telegram: 'Telegram',
  whatsapp: 'WhatsApp',
};

/**
 * Lists an organizer's contacts in display order as `{ kind, text, url, networkName? }`. `kind` is
 * 'phone', 'email', 'website' or a member of SOCIAL_KINDS.
 */
export function listContacts({ phone, email, website, socials }) {
  return [
    phone && { kind: 'phone', text: formatPhone(phone), url: `tel:${phone}` },
    email && { kind: 'email', text: email, url: `mailto:${email}` },
    website && { kind: 'website', text: getDisplayHost(website), url: website },
    ...socials.map(social => ({
      ...social,
      text: getSocialHandle(social),
      networkName: NETWORK_NAMES[social.kind],
    })),
  ].filter(Boolean);
}
