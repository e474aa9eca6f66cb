import { z } from 'zod';
import { languageField } from './fields.js';

export const localizedTextSchema = z.partialRecord(languageField, z.string());

export const createListSchema = itemSchema => z.object({ items: z.array(itemSchema) });
