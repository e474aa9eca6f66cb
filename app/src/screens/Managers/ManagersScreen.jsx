import { formatEmail } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { useConfirmedRequest } from '../../components/useConfirmedRequest.js';
import { callMutation } from '../../data/api/api.js';
import { selectUserId } from '../../data/slices/session.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { refreshUser } from '../../services/accountReads.js';

export function ManagersScreen({ route, navigation }) {
  const { organizerId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runRequest = useConfirmedRequest();
  const ownId = useSelector(selectUserId);
  const query = useScreenQuery('getMembers', organizerId);

  async function removeMember(userId, prompt) {
    const isRemoved = await runRequest(
      callMutation('removeMember', { organizerId, userId }),
      prompt,
    );
    if (!isRemoved || userId !== ownId) return;
    dispatch(refreshUser());
    navigation.goBack();
  }

  function renderMember({ id, email, displayName }) {
    const isOwn = id === ownId;
    const title = formatEmail(email);
    const label = t(isOwn ? 'managers.leave' : 'common.remove');
    const prompt = {
      title,
      message: t(isOwn ? 'managers.leaveMessage' : 'managers.removeMessage'),
      confirmLabel: label,
    };
    return (
      <InfoRow
        leading={false}
        title={title}
        subtitle={displayName}
        action={
          <PillButton
            label={label}
            aria-label={`${label}: ${title}`}
            onPress={() => removeMember(id, prompt)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('managers.title')} query={query}>
      <ScreenList
        query={query}
        items={query.data}
        renderItem={renderMember}
        header={<AppText color="textSecondary">{t('managers.hint')}</AppText>}
        emptyState={<EmptyState icon="account-group-outline" title={t('managers.empty')} />}
      />
    </Screen>
  );
}
