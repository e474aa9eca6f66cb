// A phone keeps an old build for months, so response schemas accept what a later server may add.
import { z } from 'zod';

export const localizedTextSchema = z.record(z.string(), z.string());

/** An array of the records that match `recordSchema`. Any other record is logged and dropped. */
export const createRecordsSchema = recordSchema =>
  z.array(z.unknown()).transform(records =>
    records.flatMap(record => {
      const { data, error } = recordSchema.safeParse(record);
      if (error) console.warn(`dropped record ${record?.id}: ${z.prettifyError(error)}`);
      return error ? [] : [data];
    }),
  );

export const createListSchema = itemSchema => z.object({ items: createRecordsSchema(itemSchema) });

export const createPageSchema = itemSchema =>
  createListSchema(itemSchema).extend({ nextCursor: z.string().nullable() });
