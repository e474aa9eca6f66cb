import { useTranslation } from 'react-i18next';
import { callMutation } from '../data/api/api.js';
import { useConfirmedRequest } from './useConfirmedRequest.js';

/** Returns `{ icon, title, color, onPress }` of the action that suspends a user or lifts it. */
export function useSuspension({ userId, name, isSuspended }) {
  const { t } = useTranslation();
  const runRequest = useConfirmedRequest();

  const actionName = isSuspended ? 'lift' : 'suspend';
  const title = t(`suspension.${actionName}`);

  const onPress = () =>
    runRequest(callMutation('setSuspension', { userId, isSuspended: !isSuspended }), {
      title: name,
      message: t(`suspension.${actionName}Message`),
      confirmLabel: title,
      successKey: 'common.saved',
    });

  return { icon: 'account-cancel-outline', title, color: isSuspended ? 'text' : 'error', onPress };
}
