import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation } from '../../components/ConfirmProvider.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { useConfirmedRequest } from '../../components/useConfirmedRequest.js';
import { callMutation } from '../../data/api/api.js';
import { selectIsOffline } from '../../data/slices/connection.js';
import { clearAccount, signOut } from '../../services/session.js';

export function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const runRequest = useConfirmedRequest();
  const isOffline = useSelector(selectIsOffline);

  // The app notices a lost signal only at its next request, so it asks online too.
  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message: t(isOffline ? 'account.signOutOfflineMessage' : 'account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) dispatch(signOut());
  }

  async function deleteAccount() {
    const isDeleted = await runRequest(callMutation('deleteUser'), {
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('common.delete'),
      successKey: 'account.deleted',
    });
    if (isDeleted) dispatch(clearAccount());
  }

  return (
    <Section title={t('account.title')}>
      <InfoRow icon="logout" title={t('account.signOut')} onPress={confirmSignOut} />
      <InfoRow
        icon="trash-can-outline"
        color="error"
        title={t('account.delete')}
        onPress={deleteAccount}
      />
    </Section>
  );
}
