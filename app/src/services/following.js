import { selectUser } from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { enqueueWrite } from './writeQueue.js';

export const setFollowing = (organizerId, isFollowing) => (dispatch, getState) => {
  const { followedOrganizerIds, notificationScope } = selectUser(getState());
  const isFirstFollow = isFollowing && followedOrganizerIds.length === 0;
  dispatch(enqueueWrite('follow', organizerId, isFollowing));
  if (isFirstFollow && notificationScope === 'all') {
    dispatch(showToast('follow.scopeHint', { action: { name: 'openSettings' } }));
  }
};
