import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { useConfirmedMutation } from '../../components/useConfirmedMutation.js';
import { accountApi } from '../../data/api/accountApi.js';
import { clearSession, signOut } from '../../services/session.js';

export function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const deleteUser = useConfirmedMutation(accountApi.deleteUser);

  async function deleteAccount() {
    const isDeleted = await deleteUser(undefined, {
      title: t('account.deleteTitle'),
      message: t('aboutText.deletion'),
      confirmLabel: t('common.delete'),
      successKey: 'account.deleted',
    });
    if (isDeleted) dispatch(clearSession());
  }

  return (
    <Section title={t('account.title')}>
      <InfoRow icon="logout" title={t('account.signOut')} onPress={() => dispatch(signOut())} />
      <InfoRow
        icon="trash-can-outline"
        color="error"
        title={t('account.delete')}
        onPress={deleteAccount}
      />
    </Section>
  );
}
