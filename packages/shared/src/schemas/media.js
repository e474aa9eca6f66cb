import { z } from 'zod';
import { MEDIA_KINDS, URL_MEDIA_KINDS } from '../constants.js';
import { allowBlank, httpsUrlField, idField, nameField, whenValid } from './fields.js';

function checkSource(input, context) {
  const sourceField = URL_MEDIA_KINDS.includes(input.kind) && !input.file ? 'url' : 'file';
  if (!input[sourceField]) {
    context.addIssue({ code: 'custom', path: [sourceField], message: 'required' });
  }
}

/** The parts of the multipart request. `url` is null when `file` is attached. */
export const mediaInputSchema = z
  .object({
    eventId: idField,
    kind: z.enum(MEDIA_KINDS),
    url: allowBlank(httpsUrlField),
    file: z.unknown().optional(),
    caption: allowBlank(nameField),
    targetId: idField.optional(),
  })
  .superRefine(checkSource, { when: whenValid('kind', 'url') });

/** An uploaded image has `path` and `thumbnailPath`; a link has `url`. */
export const mediaSchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  path: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  url: z.string().nullable(),
  caption: z.string().nullable(),
});
