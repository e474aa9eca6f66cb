import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the InfoRow props of a contributor's actions on an event. */
export function useEventActions(eventId) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    editAction: {
      icon: 'pencil-outline',
      title: t('eventEditor.editTitle'),
      onPress: () => navigation.navigate('EventEditor', { eventId }),
    },
    duplicateAction: {
      icon: 'content-copy',
      title: t('eventEditor.duplicate'),
      onPress: () => navigation.navigate('EventEditor', { eventId, isDuplicate: true }),
    },
    statusAction: {
      icon: 'calendar-clock',
      title: t('changeStatus.title'),
      subtitle: t('changeStatus.subtitle'),
      onPress: () => navigation.navigate('ChangeStatus', { eventId }),
    },
  };
}
