import { z } from 'zod';
import { MEDIA_KINDS } from '../constants.js';
import { allowBlank, httpsUrlField, idField } from './fields.js';

/** The text fields of the multipart request. `url` is null when a file is attached. */
export const mediaInputSchema = z.object({
  eventId: idField,
  kind: z.enum(MEDIA_KINDS),
  url: allowBlank(httpsUrlField),
});

/** An uploaded image has `path` and `thumbnailPath`; a link has `url`. */
export const mediaSchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  path: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  url: z.string().nullable(),
});
