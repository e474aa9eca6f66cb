import { formatEmail, isModerator } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu.jsx';
import { Badge } from '../../components/Badge.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { useSuspension } from '../../components/useSuspension.js';
import { joinDetails } from '../../i18n/formatters.js';

/** `organizer` is the one that the submission concerns, if there is one. */
export function AuthorRow({ author, organizer }) {
  const { t } = useTranslation();
  const { id: userId, email, displayName, role, organizerIds, isSuspended } = author;
  const name = joinDetails([displayName, formatEmail(email)]);
  const suspendAction = useSuspension({ userId, name, isSuspended });

  const membership =
    organizer &&
    t(organizerIds.includes(organizer.id) ? 'review.member' : 'review.nonMember', {
      name: organizer.name,
    });

  return (
    <InfoRow
      icon="account-outline"
      title={name}
      subtitle={joinDetails([t(`role.${role}`), membership])}
      action={!isModerator(author) && <ActionMenu title={name} actions={[suspendAction]} />}
    >
      {isSuspended && <Badge tone="error" label={t('suspension.badge')} />}
    </InfoRow>
  );
}
