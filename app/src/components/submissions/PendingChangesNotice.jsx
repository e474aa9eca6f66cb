import { canManageOrganizer } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../data/slices/session.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { joinDetails } from '../../i18n/formatters.js';
import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';
import { Notice } from '../Notice.jsx';

/** Tells the organizer's members which changes to the record `targetId` wait for review. */
export function PendingChangesNotice({ organizerId, targetId }) {
  const { t } = useTranslation();
  const isEnabled = useSelector(state => canManageOrganizer(selectUser(state), organizerId));
  const { data: allChanges = [] } = useScreenQuery('getPendingChanges', organizerId, { isEnabled });

  const lines = allChanges
    .filter(change => change.targetId === targetId)
    .map(({ kind, isOwn }) =>
      joinDetails([
        t(`pendingChange.${SUBMISSION_KINDS[kind].copyName}`),
        t(isOwn ? 'pendingChange.own' : 'pendingChange.other'),
      ]),
    );

  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t('pendingChange.title')}
      text={lines.join('\n')}
    />
  );
}
