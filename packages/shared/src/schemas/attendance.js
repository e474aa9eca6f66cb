import { z } from 'zod';
import { dateField } from './fields.js';

export const attendanceInputSchema = z.object({ isRegistered: z.boolean().optional() });

export const attendeeCountsQuerySchema = z.object({ from: dateField.optional() });

export const attendanceResultSchema = z.object({
  isAttending: z.boolean(),
  attendeeCount: z.int(),
});

export const attendanceSchema = z.object({ eventId: z.string(), isRegistered: z.boolean() });

export const attendeeCountsSchema = z.object({ counts: z.record(z.string(), z.int()) });
