import { z } from 'zod';
import { championshipSchema } from './championships.js';
import { eventExtrasSchema, eventSchema } from './events.js';
import { organizerSchema } from './organizers.js';
import { createPageSchema } from './responses.js';
import { trackExtrasSchema, trackSchema, trackSummarySchema } from './tracks.js';

export const organizerSummarySchema = organizerSchema.pick({
  id: true,
  name: true,
  logoPath: true,
});

const embeddedShape = {
  track: trackSummarySchema,
  organizer: organizerSummarySchema,
  attendeeCount: z.int(),
};

export const eventSummarySchema = eventSchema.partial().extend(embeddedShape);

export const eventPageSchema = createPageSchema(eventSummarySchema);

export const eventDetailSchema = eventSchema.extend({
  ...embeddedShape,
  ...eventExtrasSchema.shape,
  championships: z.array(championshipSchema),
  previousTrack: trackSummarySchema.nullable(),
});

export const trackDetailSchema = trackSchema.extend(trackExtrasSchema.shape);
