import { useSelector } from 'react-redux';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { selectReferences } from '../../data/slices/catalog.js';
import { useRecordQuery, useScreenQuery } from '../../hooks/queryHooks.js';
import { ReviewForm } from './ReviewForm.jsx';
import { hasReferencedRecords } from './reviewContent.js';

/** The param `submissionId` is that of an item of the review queue. */
export function ReviewScreen({ route }) {
  const query = useScreenQuery('getReviewPage');
  const references = useSelector(selectReferences);
  const items = query.data?.items ?? [];
  const index = items.findIndex(({ id }) => id === route.params.submissionId);
  const item = useEditorData(items[index]);
  const referenceQuery = useRecordQuery(item && hasReferencedRecords(item, references));

  const nextItem = items[index + 1] ?? items.find(other => other !== items[index]);
  // An item whose record was deleted is shown, so that it can be rejected.
  const isSynchronized = referenceQuery.data || referenceQuery.error?.code === 'NOT_FOUND';

  if (!item || !isSynchronized) return <QueryScreen query={query.data ? referenceQuery : query} />;
  return <ReviewForm item={item} nextItem={nextItem} references={references} />;
}
