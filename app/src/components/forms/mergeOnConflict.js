import { copyPaths, listFieldPaths } from '@amberlap/shared';
import { selectReferences } from '../../data/slices/catalog.js';
import { formatFieldLabel, formatFieldValue } from '../../i18n/describeField.js';
import { synchronizeCatalog } from '../../services/catalog.js';

/**
 * Wraps the `request` of an edit. After a conflict, the form takes the published revision and its
 * values for the fields that the author did not change, and the error gains `conflicts`: the
 * published values to show beside the author's. `ownNames` are form fields outside the record.
 */
export const mergeOnConflict =
  (request, { form: { methods }, selectRecord, toFormValues, ownNames = [] }) =>
  async (dispatch, getState, { i18n: { t, language } }) => {
    const result = await dispatch(request);
    if (result?.error?.code !== 'REVISION_OUTDATED') return result;

    const { revision, changedFields, conflictingFields } = result.error;
    await dispatch(synchronizeCatalog());
    const record = selectRecord(getState());
    // The lists of fields describe only that revision.
    if (record?.revision !== revision) return { error: {} };

    const ownPaths = [...changedFields.flatMap(listFieldPaths), ...ownNames];
    const values = copyPaths(toFormValues(record), methods.getValues(), ownPaths);
    for (const [name, value] of Object.entries(values))
      methods.setValue(name, value, { shouldDirty: true });

    const options = { t, language, references: selectReferences(getState()) };
    const conflicts = conflictingFields.map(field => ({
      name: listFieldPaths(field)[0].split('.')[0],
      title: t('form.publishedValue', { label: formatFieldLabel(field, options) }),
      text: formatFieldValue(field, record, options) || t('review.emptyValue'),
    }));
    return { error: { code: result.error.code, conflicts } };
  };
