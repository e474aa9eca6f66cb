const CONTACT_ICONS = {
  phone: 'phone',
  email: 'email-outline',
  website: 'web',
  other: 'link-variant',
};

/** A social network's icon is named after its kind. */
export const getContactIcon = ({ kind }) => CONTACT_ICONS[kind] ?? kind;

export const getContactName = ({ kind, networkName }, t) => networkName ?? t(`contact.${kind}`);

/** A link is copied in full; a phone number or email address without its URL scheme. */
export const getCopyText = ({ text, url }) => (url.startsWith('https:') ? url : text);
