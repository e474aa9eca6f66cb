// The three-way comparison of an edit, its base revision and the published record.
import { listChangedFields, listFieldPaths, RECORD_FIELDS } from '@amberlap/shared';
import { ApiError, createFieldError } from '../ApiError.js';
import { findRevisionContent } from '../repositories/revisions.js';

/** Returns `input` with its `baseRevision`, which defaults to the published revision. */
export function resolveBaseRevision(input, { revision }) {
  const { baseRevision = revision } = input;
  if (baseRevision > revision) {
    const message = `baseRevision must be at most ${revision}, received ${baseRevision}`;
    throw createFieldError('baseRevision', 'outOfRange', message);
  }
  return { ...input, baseRevision };
}

/**
 * Returns the edit's `base`; `changedFields`, which its author changed and which are not yet
 * published; and `conflictingFields`, those of them that someone else changed too.
 */
export async function compareEdit(database, recordType, { record, edit }) {
  const base =
    edit.baseRevision === record.revision
      ? record
      : await findRevisionContent(database, record.id, edit.baseRevision);
  const differingFields = listChangedFields(RECORD_FIELDS[recordType], record, edit);
  if (!base) {
    return { base: record, changedFields: differingFields, conflictingFields: differingFields };
  }

  const changedFields = listChangedFields(differingFields, base, edit);
  return { base, changedFields, conflictingFields: listChangedFields(changedFields, base, record) };
}

export function createConflictError({ revision }, { changedFields, conflictingFields }) {
  const paths = conflictingFields.flatMap(listFieldPaths);
  const message = `the published revision is ${revision}; conflicting fields: [${paths.join(', ')}]`;
  return new ApiError('REVISION_OUTDATED', message, {
    fieldErrors: Object.fromEntries(paths.map(path => [path, 'conflict'])),
    revision,
    changedFields,
    conflictingFields,
  });
}
