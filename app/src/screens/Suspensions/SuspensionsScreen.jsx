import { formatEmail } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { useSuspension } from '../../components/useSuspension.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';

function SuspendedUserRow({ user: { id, email, displayName } }) {
  const name = formatEmail(email);
  const { title, onPress } = useSuspension({ userId: id, name, isSuspended: true });

  return (
    <InfoRow
      leading={false}
      title={name}
      subtitle={displayName}
      action={<PillButton label={title} aria-label={`${title}: ${name}`} onPress={onPress} />}
    />
  );
}

export function SuspensionsScreen() {
  const { t } = useTranslation();
  const query = useScreenQuery('getSuspendedUsers');

  return (
    <Screen title={t('suspension.listTitle')} query={query}>
      <ScreenList
        query={query}
        items={query.data}
        renderItem={user => <SuspendedUserRow user={user} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('suspension.empty')}
            message={t('suspension.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
