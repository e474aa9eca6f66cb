import { z } from 'zod';
import {
  NOTIFICATION_PREFERENCES,
  NOTIFICATION_SCOPES,
  ROLES,
  SIGN_IN_CODE_LENGTH,
} from '../constants.js';
import { emailField, languageField, nameField, typedText } from './fields.js';

const DEFAULT_PREFERENCES = Object.fromEntries(NOTIFICATION_PREFERENCES.map(name => [name, true]));

const codeField = typedText
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalidCode');

export const codeRequestInputSchema = z.object({
  email: emailField,
  language: languageField.optional(),
  requestId: z
    .string()
    .regex(/^[!-~]{1,128}$/)
    .optional(),
});

export const codeVerificationInputSchema = codeRequestInputSchema.extend({ code: codeField });

export const profileInputSchema = z.object({
  displayName: nameField.optional(),
  language: languageField.optional(),
  notifyPrefs: z.partialRecord(z.enum(NOTIFICATION_PREFERENCES), z.boolean()).optional(),
  notificationScope: z.enum(NOTIFICATION_SCOPES).optional(),
});

/** A manager of an organizer page, or a suspended user. */
export const userSummarySchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
});

/** The defaults let the app read a user that an earlier release stored. */
export const userSchema = userSummarySchema.extend({
  language: z.string(),
  role: z.enum(ROLES).catch('rider'),
  isSuspended: z.boolean().default(false),
  organizerIds: z.array(z.string()).default([]),
  submittedEventIds: z.array(z.string()).default([]),
  followedOrganizerIds: z.array(z.string()).default([]),
  notifyPrefs: z
    .looseObject({})
    .transform(preferences => ({ ...DEFAULT_PREFERENCES, ...preferences })),
  notificationScope: z.string().default('all'),
  createdAt: z.string(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
