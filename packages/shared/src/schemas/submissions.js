import { z } from 'zod';
import { APPLICATION_KINDS } from '../constants.js';
import { eventDetailSchema } from './events.js';
import { allowBlank, idField, nameField, reasonField } from './fields.js';
import { organizerSchema } from './organizers.js';
import { localizedTextSchema } from './responses.js';

/** An organizer application has `organizerId` or else `organizerName`; other kinds have neither. */
export const applicationInputSchema = z
  .object({
    kind: z.enum(APPLICATION_KINDS),
    reason: reasonField,
    organizerId: allowBlank(idField),
    organizerName: allowBlank(nameField),
  })
  .refine(
    ({ kind, organizerId, organizerName }) => kind !== 'organizer' || organizerId || organizerName,
    { path: ['organizerName'], error: 'required' },
  )
  .transform(application => {
    if (application.kind !== 'organizer') {
      return { ...application, organizerId: null, organizerName: null };
    }
    return application.organizerId ? { ...application, organizerName: null } : application;
  });

/** The body of a cancellation request and of a rejection. */
export const reasonInputSchema = z.object({ reason: reasonField });

/**
 * `payload` is the output of the kind's input schema. For media it also has `path` and
 * `thumbnailPath`. `subject` is the title of the event, or `{ en: name }` of the organizer, that
 * the submission concerns; it is null for a rider or team application.
 */
export const submissionSchema = z.object({
  id: z.string(),
  kind: z.enum(['application', 'event', 'eventEdit', 'cancellation', 'organizer', 'media']),
  status: z.enum(['draft', 'pending', 'approved', 'rejected']),
  targetId: z.string(),
  subject: localizedTextSchema.nullable(),
  payload: z.looseObject({}),
  reviewNote: z.string().nullable(),
  createdAt: z.string(),
});

export const reviewItemSchema = submissionSchema.extend({
  author: z.object({ id: z.string(), email: z.string(), displayName: z.string().nullable() }),
  publishedVersion: z.union([eventDetailSchema, organizerSchema]).nullable(),
});
