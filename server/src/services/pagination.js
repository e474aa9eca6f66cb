import { createFieldError } from '../ApiError.js';

const encodeCursor = sortKey => Buffer.from(sortKey.join(' ')).toString('base64url');

function decodeCursor(cursor, sortKeySchema) {
  const { data } = sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!data) throw createFieldError('cursor', 'invalid', 'cursor must be a nextCursor value');
  return data;
}

/**
 * Returns `{ items, nextCursor }`. `listRows({ after, limit })` lists the items, each with a
 * `sortKey`: an array of strings that matches `sortKeySchema`.
 */
export async function readPage({ cursor, limit }, sortKeySchema, listRows) {
  const after = cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema);
  const rows = await listRows({ after, limit: limit + 1 });
  return {
    items: rows.slice(0, limit).map(row => ({ ...row, sortKey: undefined })),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1].sortKey) : null,
  };
}
