import { useTranslation } from 'react-i18next';
import { BarMeter } from '../BarMeter.jsx';

/** `progress` is from 0 to 1. */
export function UploadProgress({ progress }) {
  const { t } = useTranslation();
  return (
    <BarMeter
      role="progressbar"
      label={t('form.uploading')}
      valueText={`${Math.round(progress * 100)}%`}
      fraction={progress}
    />
  );
}
