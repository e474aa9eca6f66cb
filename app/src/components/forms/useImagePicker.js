import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../runtime/RuntimeContext.js';

/**
 * Returns a function that resolves to `{ uri, formPart }`, or to null if the user cancelled or
 * `onError` was called with a `fieldError.*` code.
 */
export function useImagePicker({ isLogo, onError }) {
  const { t } = useTranslation();
  const { imagePicker } = usePlatform();

  return async function pickImage() {
    const labels = {
      title: t('form.cropTitle'),
      confirm: t('common.done'),
      cancel: t('common.cancel'),
    };
    try {
      const { status, ...image } = await imagePicker.pickImage({ isLogo, labels });
      if (status === 'picked') return image;
      if (status === 'denied') onError('photosDenied');
    } catch {
      onError('invalidImage');
    }
    return null;
  };
}
