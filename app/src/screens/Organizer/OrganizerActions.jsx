import { canManageOrganizer, getOrganizerShareUrl } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { selectUser } from '../../data/slices/session.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { shareLines } from '../../services/links.js';
import { SubscribeButton } from './SubscribeButton.jsx';

export function OrganizerActions({ organizer: { id: organizerId, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const user = useSelector(selectUser);

  const shareOrganizer = () =>
    dispatch(shareLines([name, getOrganizerShareUrl(apiUrl, organizerId)]));

  return (
    <>
      {canManageOrganizer(user, organizerId) && (
        <RoundButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('OrganizerEditor', { organizerId })}
        />
      )}
      <SubscribeButton organizerId={organizerId} />
      <RoundButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={shareOrganizer}
      />
    </>
  );
}
