import { useTranslation } from 'react-i18next';
import { TextField } from './TextField.jsx';

export function DisplayNameField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('field.displayName')}
      hint={t('profile.nameHint')}
      keyboard="name"
      autoComplete="name"
    />
  );
}
