import { useTranslation } from 'react-i18next';
import { changeCatalog } from '../../services/contributions.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { useConfirmedRequest } from '../useConfirmedRequest.js';

export function RemoveMediaButton({ eventId, mediaId, onRemoved }) {
  const { t } = useTranslation();
  const runRequest = useConfirmedRequest();

  async function handlePress() {
    const isRemoved = await runRequest(changeCatalog('deleteMedia', { eventId, mediaId }), {
      title: t('media.removeTitle'),
      message: t('media.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isRemoved) onRemoved?.();
  }

  return <RoundButton icon="trash-can-outline" label={t('media.remove')} onPress={handlePress} />;
}
