import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { selectIsFollowing, selectToken } from '../../data/slices/session.js';
import { useOnlinePress } from '../../hooks/useOnlinePress.js';
import { setFollowing } from '../../services/following.js';

/** Returns the props of the RoundButton or PillButton that follows an organizer. */
export function useFollowControl({ id, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const isFollowing = useSelector(state => selectIsFollowing(state, id));

  const pressProps = useOnlinePress(() => {
    // The store is read here because a second tap can arrive before the next render.
    const state = store.getState();
    if (selectToken(state)) store.dispatch(setFollowing(id, !selectIsFollowing(state, id)));
    else navigation.navigate('SignIn', { organizerIdToFollow: id });
  });

  return {
    role: 'checkbox',
    'aria-checked': isFollowing,
    'aria-label': `${t('follow.follow')}: ${name}`,
    label: t(isFollowing ? 'follow.following' : 'follow.follow'),
    icon: isFollowing ? 'check' : 'plus',
    variant: isFollowing ? 'accent' : 'surface',
    ...pressProps,
  };
}
