import { z } from 'zod';
import { MAX_LINK_COUNT } from '../constants.js';
import { getSocialKind, SOCIAL_KINDS } from '../rules/links.js';
import { parsePhone } from '../rules/phone.js';
import {
  allowBlank,
  countryField,
  emailField,
  httpsUrlField,
  languageField,
  localizedDescriptionField,
  nameField,
  revisionField,
} from './fields.js';
import { localizedTextSchema } from './responses.js';

const socialsField = z
  .array(z.object({ url: httpsUrlField }))
  .max(MAX_LINK_COUNT)
  .transform(socials => {
    const uniqueUrls = new Set(socials.map(social => social.url));
    return [...uniqueUrls].map(url => ({ kind: getSocialKind(url), url }));
  });

// A national phone number depends on `country`, so it is parsed after the individual fields.
function normalizePhone(organizer, context) {
  if (organizer.phone === null) return organizer;
  const phone = parsePhone(organizer.phone, organizer.country);
  if (phone === null) {
    context.addIssue({ code: 'custom', path: ['phone'], message: 'invalidPhone' });
  }
  return { ...organizer, phone };
}

export const organizerInputSchema = z
  .object({
    name: nameField,
    country: allowBlank(countryField),
    description: localizedDescriptionField,
    phone: allowBlank(nameField),
    email: allowBlank(emailField),
    website: allowBlank(httpsUrlField),
    socials: socialsField.default([]),
    logoPath: allowBlank(z.string().regex(/^\/files\/[\w.-]{1,100}$/)),
    baseRevision: revisionField.optional(),
  })
  .transform(normalizePhone);

export const feedQuerySchema = z.object({ language: languageField.optional() });

/** The organizer fields that are embedded in other responses. */
export const organizerSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  logoPath: z.string().nullable(),
});

export const organizerSchema = organizerSummarySchema.extend({
  country: z.string().nullable(),
  description: localizedTextSchema,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  website: z.string().nullable(),
  socials: z.array(z.object({ kind: z.enum(SOCIAL_KINDS), url: z.string() })),
  status: z.literal('published'),
  revision: z.int(),
});
