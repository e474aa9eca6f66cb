import { rejectionInputSchema } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { ReasonField } from '../../components/forms/ReasonField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { LinkRow } from '../../components/LinkRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { SubmissionRow } from '../../components/submissions/SubmissionRow.jsx';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatFieldLabel } from '../../i18n/describeField.js';
import { formatSubmissionKind } from '../../i18n/formatters.js';
import { findSubmissionEvent } from '../../rules/submissions.js';
import { decideSubmission } from '../../services/contributions.js';
import { AuthorRow } from './AuthorRow.jsx';
import { DateNotices } from './DateNotices.jsx';
import { getReviewContent } from './reviewContent.js';
import { ReviewField } from './ReviewField.jsx';

const ERROR_KEYS = {
  FORBIDDEN: 'review.authorForbidden',
  USER_SUSPENDED: 'review.authorForbidden',
  REVISION_OUTDATED: 'review.conflictHint',
};

/** A decision opens `nextItem`, if there is one. */
export function ReviewForm({ item, nextItem, references }) {
  const options = { ...useFormatOptions(), references };
  const navigation = useNavigation();
  const form = useEditorForm(
    { reason: '' },
    { schema: rejectionInputSchema, errorKeys: ERROR_KEYS },
  );

  const { t } = options;
  const { id, author, payload, conflictingFields } = item;
  const { record, fields } = getReviewContent(item);
  const event = findSubmissionEvent(item, references);
  const organizer = event?.organizer ?? references.organizers[payload.organizerId ?? item.targetId];

  async function sendDecision(request, toastKey) {
    const nextRoute = nextItem && ['Review', { submissionId: nextItem.id }];
    if (await form.sendRequest(request)) form.closeForm(toastKey, nextRoute);
  }

  const approveItem = () =>
    sendDecision(decideSubmission(id, 'approve'), 'submissionStatus.approved');
  const rejectItem = form.handleSubmit(data =>
    sendDecision(decideSubmission(id, 'reject', data), 'submissionStatus.rejected'),
  );

  return (
    <FormScreen
      form={form}
      title={formatSubmissionKind(item, options)}
      submitLabel={t('review.approve')}
      isSubmitDisabled={conflictingFields.length > 0}
      onSubmit={approveItem}
      secondaryAction={{ label: t('review.reject'), variant: 'danger', onPress: rejectItem }}
    >
      <View>
        <SubmissionRow
          submission={item}
          onPress={event?.id && (() => navigation.navigate('Event', { eventId: event.id }))}
        />
        <AuthorRow author={author} organizer={organizer} />
      </View>
      {conflictingFields.length > 0 && (
        <Notice
          tone="error"
          icon="source-merge"
          title={`${t('hub.conflict')}: ${conflictingFields.map(field => formatFieldLabel(field, options)).join(', ')}`}
          text={t('review.conflictHint')}
        />
      )}
      {record.start && (
        <DateNotices
          item={item}
          event={record}
          isScheduleNew={fields.some(({ field }) => field === 'schedule')}
          options={options}
        />
      )}
      {fields.map(fieldProps => (
        <ReviewField key={fieldProps.field} record={record} options={options} {...fieldProps} />
      ))}
      {payload.url && (
        <LinkRow icon="link-variant" title={t('review.openLink')} url={payload.url} />
      )}
      <ReasonField label={t('review.rejectionReason')} hint={t('review.rejectionHint')} />
    </FormScreen>
  );
}
