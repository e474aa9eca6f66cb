import { profileInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DisplayNameField } from '../../components/forms/DisplayNameField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { InfoRow } from '../../components/InfoRow.jsx';
import { accountApi } from '../../data/api/accountApi.js';
import { selectUser } from '../../data/slices/session.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const form = useEditorForm({ displayName: user?.displayName ?? '' });
  const [updateUser] = accountApi.updateUser.useMutation();

  async function handleSave() {
    if (await form.submitValues(profileInputSchema, updateUser)) form.closeForm('common.saved');
  }

  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      submitLabel={t('common.save')}
      onSubmit={handleSave}
    >
      <DisplayNameField />
      {user && (
        <InfoRow icon="email-outline" title={user.email} subtitle={t('profile.emailHint')} />
      )}
    </FormScreen>
  );
}
