import { z } from 'zod';
import { CONTACT_ROLES, MAX_CONTACT_COUNT, MAX_LINK_COUNT, MAX_URL_LENGTH } from '../constants.js';
import { parsePhone } from '../rules/phone.js';
import { parseSocialLink } from '../rules/socialLinks.js';
import { SOCIAL_KINDS } from '../rules/socialNetworks.js';
import {
  allowBlank,
  countryField,
  createLineField,
  emailField,
  httpsUrlField,
  languageField,
  localizedDescriptionField,
  nameField,
  versionShape,
  whenValid,
} from './fields.js';
import { localizedTextSchema } from './responses.js';

/** `url` is a link, or a handle on the network `kind`. */
const socialField = z
  .object({
    kind: z.enum(SOCIAL_KINDS).nullish().catch(null),
    url: createLineField(MAX_URL_LENGTH),
  })
  .transform(({ kind, url }, context) => {
    const { social, errorCode } = parseSocialLink(url, kind);
    if (errorCode) context.addIssue({ code: 'custom', path: ['url'], message: errorCode });
    return social;
  })
  .pipe(z.object({ kind: z.string(), url: z.string().max(MAX_URL_LENGTH) }));

const removeDuplicateUrls = socials => [
  ...new Map(socials.map(social => [social.url, social])).values(),
];

const contactField = z
  .object({
    role: z.enum(CONTACT_ROLES),
    name: allowBlank(nameField),
    phone: allowBlank(nameField),
    email: allowBlank(emailField),
  })
  .refine(contact => contact.phone || contact.email, {
    path: ['phone'],
    error: 'phoneOrEmailRequired',
    when: whenValid('phone', 'email'),
  });

// A national phone number depends on `country`, so it is checked after the individual fields.
// Other fields may be invalid at that point, so their types are not known.
function checkPhones({ country, phone, contacts }, context) {
  function checkPhone(text, path) {
    const errorCode = typeof text === 'string' && parsePhone(text, country).errorCode;
    if (errorCode) context.addIssue({ code: 'custom', path, message: errorCode });
  }

  checkPhone(phone, ['phone']);
  if (!Array.isArray(contacts)) return;
  contacts.forEach((contact, index) => checkPhone(contact?.phone, ['contacts', index, 'phone']));
}

function normalizePhones({ contacts, ...organizer }) {
  const normalizePhone = owner => ({
    ...owner,
    phone: owner.phone && parsePhone(owner.phone, organizer.country).phone,
  });
  return {
    ...normalizePhone(organizer),
    ...(contacts && { contacts: contacts.map(normalizePhone) }),
  };
}

export const organizerInputSchema = z
  .object({
    ...versionShape,
    name: nameField,
    country: allowBlank(countryField),
    description: localizedDescriptionField,
    phone: allowBlank(nameField),
    email: allowBlank(emailField),
    website: allowBlank(httpsUrlField),
    contacts: z.array(contactField).max(MAX_CONTACT_COUNT).optional(),
    socials: z.array(socialField).max(MAX_LINK_COUNT).transform(removeDuplicateUrls).default([]),
    logoPath: allowBlank(z.string().regex(/^\/files\/[\w.-]{1,100}$/)),
  })
  .superRefine(checkPhones, { when: whenValid('country') })
  .transform(normalizePhones);

export const languageQuerySchema = z.object({ language: languageField.optional() });

export const organizerSchema = z.object({
  id: z.string(),
  name: z.string(),
  logoPath: z.string().nullable(),
  country: z.string().nullable(),
  description: localizedTextSchema,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  website: z.string().nullable(),
  contacts: z.array(
    z.object({
      role: z.enum(CONTACT_ROLES).catch('other'),
      name: z.string().nullable(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
    }),
  ),
  socials: z.array(z.object({ kind: z.enum(SOCIAL_KINDS).catch('other'), url: z.string() })),
  status: z.string(),
  revision: z.int(),
});
