import { MAX_REASON_LENGTH } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField.jsx';

export function ReasonField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('field.reason')}
      maxLength={MAX_REASON_LENGTH}
      isMultiline
      {...props}
    />
  );
}
