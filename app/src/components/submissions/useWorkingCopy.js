import { useSelector } from 'react-redux';
import { selectIsCatalogComplete } from '../../data/slices/catalog.js';
import { useRecordQuery, useScreenQuery } from '../../hooks/queryHooks.js';
import { findWorkingCopy } from '../../rules/submissions.js';
import { useEditorData } from '../forms/useEditorData.js';

/**
 * The query of an editor of `targetId`, which is undefined for a new record. Its data is
 * `{ record, submission }`: the published record and the user's working copy, where they exist.
 */
export function useWorkingCopy(kind, targetId, selectRecord) {
  const submissionsQuery = useScreenQuery('getOwnSubmissions');
  // An edit of an incomplete record would clear its missing fields.
  const isCatalogComplete = useSelector(selectIsCatalogComplete);
  const record = useSelector(state => selectRecord(state, targetId));

  const submissions = submissionsQuery.data;
  const isKnown = !targetId || record || findWorkingCopy(submissions ?? [], kind, targetId);
  const recordQuery = useRecordQuery(isCatalogComplete && isKnown);
  const isWaiting = targetId && !submissions;
  const data = useEditorData(recordQuery.data && !isWaiting ? { record, submissions } : undefined);

  if (!data) return isWaiting ? submissionsQuery : recordQuery;
  return {
    data: {
      record: data.record,
      submission: findWorkingCopy(data.submissions ?? [], kind, targetId),
    },
  };
}
