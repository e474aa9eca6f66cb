import { z } from 'zod';
import { createNumberField, idField, nameField, seasonField } from './fields.js';

export const championshipInputSchema = z.object({
  name: nameField,
  season: createNumberField(Number).pipe(seasonField),
  targetId: idField.optional(),
});

export const championshipSchema = z.object({ id: z.string(), name: z.string(), season: z.int() });
