import { ApiError, createFieldError } from '../../ApiError.js';

/** Returns `input` with its `baseRevision`, which defaults to the published revision. */
export function resolveBaseRevision(input, { revision }) {
  const { baseRevision = revision } = input;
  if (baseRevision > revision) {
    const message = `baseRevision must be at most ${revision}, received ${baseRevision}`;
    throw createFieldError('baseRevision', 'outOfRange', message);
  }
  return { ...input, baseRevision };
}

/** An edit replaces every field, so approving an outdated one would undo a newer change. */
export function assertCurrentRevision({ baseRevision }, { revision }) {
  if (baseRevision !== revision) {
    const message = `baseRevision is ${baseRevision}, but the published revision is ${revision}`;
    throw new ApiError('REVISION_OUTDATED', message);
  }
}
