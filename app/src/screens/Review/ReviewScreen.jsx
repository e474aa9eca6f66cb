import { rejectionInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import {
  getSubmissionKindName,
  getSubmissionTitle,
  isOutdated,
} from '../../components/submissions/submissionRules.js';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { useEventReferenceQueries } from '../../data/recordQueries.js';
import { combineQueries } from '../../data/useCachedQuery.js';
import { joinDetails } from '../../i18n/formatters.js';
import { refreshAttendance } from '../../services/attendance.js';
import { FieldDiff } from './FieldDiff.jsx';
import { listReviewFields } from './listReviewFields.js';
import { ReviewImages } from './ReviewImages.jsx';

const approvalSchema = z.object({});

function ReviewForm({ item, references }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const form = useEditorForm({ reason: '' });
  const [approveSubmission] = submissionsApi.approveSubmission.useMutation();
  const [rejectSubmission] = submissionsApi.rejectSubmission.useMutation();

  const { id: submissionId, kind, author, publishedVersion } = item;
  const isStale = kind !== 'cancellation' && isOutdated(item, publishedVersion);

  async function handleApprove() {
    if (!(await form.submitValues(approvalSchema, () => approveSubmission(submissionId)))) return;
    // The moderator may attend the event that changed.
    dispatch(refreshAttendance());
    form.closeForm('submissionStatus.approved');
  }

  async function handleReject() {
    const isRejected = await form.submitValues(rejectionInputSchema, data =>
      rejectSubmission({ submissionId, data }),
    );
    if (isRejected) form.closeForm('submissionStatus.rejected');
  }

  return (
    <FormScreen
      form={form}
      title={getSubmissionKindName(item, t)}
      submitLabel={t('review.approve')}
      isSubmitDisabled={isStale}
      onSubmit={handleApprove}
      secondaryAction={{ label: t('review.reject'), variant: 'danger', onPress: handleReject }}
    >
      <Notice
        icon="account-outline"
        title={getSubmissionTitle(item, i18n)}
        text={joinDetails([author.displayName, author.email])}
      />
      {isStale && <Notice tone="warning" text={t('error.revisionOutdated')} />}
      <ReviewImages item={item} />
      {listReviewFields(item, references, i18n).map(field => (
        <FieldDiff key={field.label} {...field} />
      ))}
      {item.payload.url && (
        <LinkRow icon="link-variant" title={t('review.openLink')} url={item.payload.url} />
      )}
      <TextField
        name="reason"
        label={t('review.rejectionReason')}
        hint={t('review.rejectionHint')}
        isMultiline
      />
    </FormScreen>
  );
}

/** Cached `references` can lack a newer record, whose field the moderator would then not see. */
function hasReferencedRecords({ trackId, organizerId, championshipIds = [] }, references) {
  const records = Object.values(references).flat();
  const recordIds = [trackId, organizerId, ...championshipIds].filter(Boolean);
  return recordIds.every(recordId => records.some(({ id }) => id === recordId));
}

/** The param `item` is an entry of the review queue. */
export function ReviewScreen({ route }) {
  const { item } = route.params;
  const query = combineQueries(useEventReferenceQueries());
  const references = useEditorData(query);

  if (!references || !hasReferencedRecords(item.payload, references)) {
    return <QueryScreen query={query} />;
  }
  return <ReviewForm item={item} references={references} />;
}
