import { z } from 'zod';
import { APPLICATION_KINDS, OPEN_STATUSES } from '../constants.js';
import { eventSchema } from './events.js';
import {
  allowBlank,
  idField,
  nameField,
  pageQueryShape,
  reasonField,
  whenValid,
} from './fields.js';
import { organizerSchema } from './organizers.js';
import { localizedTextSchema } from './responses.js';
import { userSchema } from './users.js';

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
    { path: ['organizerName'], error: 'required', when: whenValid('kind', 'organizerName') },
  )
  .transform(application => {
    if (application.kind !== 'organizer') {
      return { ...application, organizerId: null, organizerName: null };
    }
    return application.organizerId ? { ...application, organizerName: null } : application;
  });

export const rejectionInputSchema = z.object({ reason: reasonField });

export const submissionQuerySchema = z.object(pageQueryShape);

const kindSchema = z.enum([
  'application',
  'event',
  'eventEdit',
  'cancellation',
  'reinstatement',
  'removal',
  'organizer',
  'media',
  'track',
  'championship',
]);

/**
 * `payload` is the output of the kind's input schema. For media it also has `path` and
 * `thumbnailPath`. `subject` is the title of the event, or `{ en: name }` of the other record,
 * that the submission concerns; it is null for a rider or team application.
 */
export const submissionSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  status: z.enum([...OPEN_STATUSES, 'approved']),
  // Whether the record was approved and has since been removed.
  isRemoved: z.boolean(),
  targetId: z.string(),
  subject: localizedTextSchema.nullable(),
  payload: z.looseObject({}),
  reviewNote: z.string().nullable(),
  createdAt: z.string(),
});

export const listedSubmissionSchema = submissionSchema.extend({
  // The members of RECORD_FIELDS that approval would publish, and those of them that prevent it.
  changedFields: z.array(z.string()).default([]),
  conflictingFields: z.array(z.string()).default([]),
  // The first dates of the other events that approval would create or change.
  seriesDates: z.array(z.iso.date()).default([]),
});

export const reviewItemSchema = listedSubmissionSchema.extend({
  author: userSchema.pick({
    id: true,
    email: true,
    displayName: true,
    role: true,
    organizerIds: true,
    isSuspended: true,
  }),
  publishedVersion: z.union([eventSchema, organizerSchema]).nullable(),
});

/** A submission for an organizer or one of its events that waits for review. */
export const pendingChangeSchema = z.object({
  kind: kindSchema,
  targetId: z.string(),
  isOwn: z.boolean(),
});
