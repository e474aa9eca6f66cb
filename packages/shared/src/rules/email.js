import { formatHostName, parseHostName } from './hostNames.js';

// The local part is the dot-atom of RFC 5322.
const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const EMAIL_PATTERN = new RegExp(`^(?:mailto:)?(${ATOM}(?:\\.${ATOM})*)@([^@]+)$`);

/** Returns the address in lower case with an ASCII domain, or null. */
export function parseEmail(text) {
  const match = EMAIL_PATTERN.exec(text.toLowerCase().replace(/[.,;]$/, ''));
  const domain = match && parseHostName(match[2]);
  return domain && `${match[1]}@${domain}`;
}

export function formatEmail(email) {
  const [localPart, domain] = email.split('@');
  return `${localPart}@${formatHostName(domain)}`;
}

export function getMailtoUrl(email) {
  const [localPart, domain] = email.split('@');
  return `mailto:${encodeURIComponent(localPart)}@${domain}`;
}
