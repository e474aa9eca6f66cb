import { isModerator } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { callMutation } from '../data/api/api.js';
import { selectUser } from '../data/slices/session.js';
import { riderHidden } from '../data/slices/settings.js';
import { showToast } from '../data/slices/toast.js';
import { joinDetails } from '../i18n/formatters.js';
import { reportContent } from '../services/links.js';
import { ActionMenu } from './ActionMenu.jsx';
import { useConfirmedRequest } from './useConfirmedRequest.js';
import { useSuspension } from './useSuspension.js';

/** The actions on another rider's leaderboard row. */
export function RiderMenu({ rider: { userId, displayName, bike }, track, value }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runRequest = useConfirmedRequest();
  const canModerate = useSelector(state => isModerator(selectUser(state)));
  const suspendAction = useSuspension({ userId, name: displayName, isSuspended: false });

  const reportRow = () =>
    dispatch(reportContent([displayName, joinDetails([track?.name, bike, value]), userId]));

  function hideRider() {
    dispatch(riderHidden(userId));
    dispatch(showToast('hiddenRiders.hidden'));
  }

  const removeLapTime = () =>
    runRequest(callMutation('deleteLapTime', { trackId: track.id, userId }), {
      title: t('lapTime.removeTitle'),
      message: joinDetails([displayName, value]),
      confirmLabel: t('common.remove'),
    });

  const actions = [
    { icon: 'flag-outline', title: t('report.action'), onPress: reportRow },
    { icon: 'eye-off-outline', title: t('hiddenRiders.hide'), onPress: hideRider },
    canModerate &&
      track && {
        icon: 'trash-can-outline',
        title: t('lapTime.remove'),
        color: 'error',
        onPress: removeLapTime,
      },
    canModerate && suspendAction,
  ];

  return <ActionMenu title={displayName} actions={actions} />;
}
