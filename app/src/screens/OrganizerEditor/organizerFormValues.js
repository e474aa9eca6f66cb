import { cleanText, formatEmail, formatPhone } from '@amberlap/shared';
import { toLocalizedValues } from '../../components/forms/LocalizedTextField.jsx';

/** The `kind` of a social row that takes a link to any site. */
export const ANY_NETWORK = '';

const toContactValues = ({ name, phone, email }) => ({
  name: name ?? '',
  phone: phone ? formatPhone(phone) : '',
  email: email ? formatEmail(email) : '',
});

export const EMPTY_CONTACT = { role: null, ...toContactValues({}) };
export const EMPTY_SOCIAL = { kind: ANY_NETWORK, url: '' };

export const isBlankContact = ({ name, phone, email }) => cleanText(name + phone + email) === '';
export const isBlankSocial = ({ url }) => cleanText(url) === '';

/** `source` is an organizer, or the payload of a submission. */
export const toFormValues = (source = {}) => ({
  ...toContactValues(source),
  baseRevision: source.revision ?? source.baseRevision,
  logoPath: source.logoPath ?? null,
  country: source.country ?? null,
  description: toLocalizedValues(source.description),
  website: source.website ?? '',
  contacts: (source.contacts ?? []).map(contact => ({
    role: contact.role,
    ...toContactValues(contact),
  })),
  socials: (source.socials ?? []).map(({ kind, url }) => ({
    kind: kind === 'other' ? ANY_NETWORK : kind,
    url,
  })),
});

export function getSource({ record, submission }) {
  if (!submission) return record;
  // A rejection deletes the uploaded logo.
  return submission.status === 'rejected'
    ? { ...submission.payload, logoPath: record?.logoPath }
    : submission.payload;
}
