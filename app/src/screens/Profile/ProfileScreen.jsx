import { formatEmail, profileInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DisplayNameField } from '../../components/forms/DisplayNameField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { InfoRow } from '../../components/InfoRow.jsx';
import { selectUser } from '../../data/slices/session.js';
import { saveDisplayName } from '../../services/session.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const form = useEditorForm(
    { displayName: user?.displayName ?? '' },
    { schema: profileInputSchema },
  );

  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSave(({ displayName }) => saveDisplayName(displayName), 'common.saved')}
    >
      <DisplayNameField />
      {user && (
        <InfoRow
          icon="email-outline"
          title={formatEmail(user.email)}
          subtitle={t('profile.emailHint')}
        />
      )}
    </FormScreen>
  );
}
