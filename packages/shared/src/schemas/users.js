import { z } from 'zod';
import { NOTIFICATION_PREFERENCES, ROLES, SIGN_IN_CODE_LENGTH } from '../constants.js';
import { emailField, languageField, nameField } from './fields.js';

const preferenceField = z.enum(NOTIFICATION_PREFERENCES);

const codeField = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalidCode');

export const codeRequestInputSchema = z.object({
  email: emailField,
  language: languageField.optional(),
});

export const codeVerificationInputSchema = codeRequestInputSchema.extend({ code: codeField });

export const profileInputSchema = z.object({
  displayName: nameField.optional(),
  language: languageField.optional(),
  notifyPrefs: z.partialRecord(preferenceField, z.boolean()).optional(),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  language: languageField,
  role: z.enum(ROLES),
  organizerIds: z.array(z.string()),
  notifyPrefs: z.record(preferenceField, z.boolean()),
  createdAt: z.string(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
