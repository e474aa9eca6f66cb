import {
  permissionRead,
  pushStatusChanged,
  selectNotificationPermission,
  selectPushStatus,
} from '../data/slices/notifications.js';
import { selectToken } from '../data/slices/session.js';
import { joinDetails } from '../i18n/formatters.js';
import { synchronizeEvents } from './catalog.js';

const MAX_SEPARATE_MESSAGE_COUNT = 3;
const MAX_SUMMARY_LINE_COUNT = 5;

/** Registers or unregisters the device to match the permission, then fetches messages. */
export const synchronizePush =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    const token = selectToken(getState());
    if (!token) return;

    const isPermitted = selectNotificationPermission(getState()) === 'granted';
    const isRegistered = selectPushStatus(getState()) === 'registered';
    if (isPermitted !== isRegistered) {
      const request = isPermitted ? pushGateway.registerToken() : pushGateway.unregister();
      const successStatus = isPermitted ? 'registered' : 'unregistered';
      const pushStatus = await request.then(
        () => successStatus,
        () => 'failed',
      );
      if (token !== selectToken(getState())) return;
      dispatch(pushStatusChanged(pushStatus));
    }
    await pushGateway.fetchMessages();
  };

export const enableNotifications =
  () =>
  async (dispatch, getState, { platform }) => {
    dispatch(permissionRead(await platform.notifications.requestPermission()));
    await dispatch(synchronizePush());
  };

function buildSummary(messages, t) {
  // Changes come first, because a summary shows only a few lines.
  const titles = [...messages]
    .sort((a, b) => (b.kind === 'changes') - (a.kind === 'changes'))
    .map(message => joinDetails([message.title, message.dateText]));
  return {
    id: messages[0].id,
    eventId: null,
    title: t('push.summary', { count: messages.length }),
    body: titles.slice(0, MAX_SUMMARY_LINE_COUNT).join('\n'),
  };
}

/** Displays a batch of messages and refreshes the data that they concern. */
export const handlePushMessages =
  messages =>
  async (dispatch, getState, { platform, i18n }) => {
    const isLargeBatch = messages.length > MAX_SEPARATE_MESSAGE_COUNT;
    for (const { id, title, body, eventId } of isLargeBatch
      ? [buildSummary(messages, i18n.t)]
      : messages) {
      await platform.notifications.displayNotification({ id, title, body, eventId });
    }
    await dispatch(synchronizeEvents());
  };
