import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../data/api/eventsApi.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { useConfirmedMutation } from '../useConfirmedMutation.js';

export function RemoveMediaButton({ mediaId, onRemoved }) {
  const { t } = useTranslation();
  const deleteMedia = useConfirmedMutation(eventsApi.deleteMedia);

  async function handlePress() {
    const isRemoved = await deleteMedia(mediaId, {
      title: t('media.removeTitle'),
      message: t('media.removeMessage'),
      confirmLabel: t('common.remove'),
      successKey: 'common.removed',
    });
    if (isRemoved) onRemoved?.();
  }

  return <RoundButton icon="trash-can-outline" label={t('media.remove')} onPress={handlePress} />;
}
