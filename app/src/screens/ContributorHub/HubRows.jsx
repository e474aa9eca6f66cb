import { canEditEvent, canManageOrganizer } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu.jsx';
import { ManagedEventRow } from '../../components/events/ManagedEventRow.jsx';
import { SubmissionRow } from '../../components/submissions/SubmissionRow.jsx';
import { useWithdrawal } from '../../components/submissions/useWithdrawal.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatEventName, formatSubmissionTitle } from '../../i18n/formatters.js';
import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';
import { useEventActions } from '../../components/events/useEventActions.js';

export function PublishedEventRow({ event, user }) {
  const options = useFormatOptions();
  const { editAction, duplicateAction, statusAction } = useEventActions(event.id);

  const actions = [
    canEditEvent(user, event) && editAction,
    duplicateAction,
    canManageOrganizer(user, event.organizerId) && statusAction,
  ];

  return (
    <ManagedEventRow
      event={event}
      action={<ActionMenu title={formatEventName(event, options)} actions={actions} />}
    />
  );
}

export function ApprovedSubmissionRow({ submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const { kind, isRemoved } = submission;
  const route = !isRemoved && SUBMISSION_KINDS[kind].getPublishedRoute?.(submission);

  return (
    <SubmissionRow
      submission={submission}
      badge={
        isRemoved
          ? { label: t('common.removed'), tone: 'error' }
          : { label: t('submissionStatus.approved'), tone: 'inset' }
      }
      onPress={route ? () => navigation.navigate(...route) : undefined}
    />
  );
}

function describeWorkingCopy({ status, reviewNote, conflictingFields, submissions }, t) {
  if (reviewNote)
    return { line: reviewNote, badge: { label: t('submissionStatus.rejected'), tone: 'error' } };
  if (conflictingFields.length > 0)
    return { line: t('hub.conflictHint'), badge: { label: t('hub.conflict'), tone: 'error' } };
  const hasEarlierPending =
    status === 'draft' && submissions.some(open => open.status === 'pending');
  return hasEarlierPending ? { line: t('hub.earlierPending') } : {};
}

/** `copy` is an item of listWorkingCopies. */
export function WorkingCopyRow({ copy }) {
  const options = useFormatOptions();
  const navigation = useNavigation();
  const buildWithdrawal = useWithdrawal();
  const { duplicateAction } = useEventActions(copy.targetId);

  const { hasEventContent, getEditorRoute } = SUBMISSION_KINDS[copy.kind];
  const actions = [
    hasEventContent && duplicateAction,
    { icon: 'close', color: 'error', ...buildWithdrawal(copy.submissions) },
  ];

  return (
    <SubmissionRow
      submission={copy}
      action={<ActionMenu title={formatSubmissionTitle(copy, options)} actions={actions} />}
      onPress={() => navigation.navigate(...getEditorRoute(copy))}
      {...describeWorkingCopy(copy, options.t)}
    />
  );
}
