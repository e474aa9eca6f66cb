import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../constants.js';
import { idField } from './fields.js';

export const pushTokenInputSchema = z.object({ token: z.string().regex(/^[!-~]{1,512}$/) });

export const pushAcknowledgementInputSchema = z.object({
  messageIds: z.array(idField).max(MAX_PAGE_SIZE),
});

export const pushMessageSchema = z.object({
  id: z.string(),
  // The name of the notification preference that enables the message.
  kind: z.string(),
  eventId: z.string(),
  title: z.string(),
  body: z.string(),
  // Distinguishes equal titles in a summary of several messages.
  dateText: z.string().optional(),
});
