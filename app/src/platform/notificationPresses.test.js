jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  getInitialNotification: jest.fn(),
}));

const NOTIFICATION = { id: 'changes:event-1', data: { eventId: 'event-1', timestamp: '1000' } };

// The module keeps its state for the life of the process, so each test loads a new instance.
async function launchApp(platform, initialNotification = null) {
  jest.resetModules();
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', platform);
  const notifee = jest.requireMock('@notifee/react-native');
  notifee.getInitialNotification.mockResolvedValue(initialNotification);

  const { onPress, registerNotificationHandlers } = jest.requireActual('./notificationPresses.js');
  await registerNotificationHandlers();

  function emitEvent({
    source = 'onForegroundEvent',
    type = 'PRESS',
    notification = NOTIFICATION,
  } = {}) {
    const [handleEvent] = notifee[source].mock.lastCall;
    return handleEvent({ type: notifee.EventType[type], detail: { notification } });
  }
  return { onPress, emitEvent, listener: jest.fn() };
}

describe.each(['ios', 'android'])('notification presses on %s', platform => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    onPress(listener);

    await emitEvent({ source });

    expect(listener.mock.calls).toEqual([['event-1']]);
  });

  it.each(['DISMISSED', 'DELIVERED'])('ignores a %s event', async type => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    onPress(listener);

    await emitEvent({ type });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports null for a summary notification', async () => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    await emitEvent({ notification: { id: 'summary', data: { timestamp: '1000' } } });

    onPress(listener);

    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('reports an earlier press to the first subscription only', async () => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    const secondListener = jest.fn();
    await emitEvent();

    onPress(listener);
    onPress(secondListener);

    expect(listener.mock.calls).toEqual([['event-1']]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('reports a press on a later notification with the same id', async () => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    onPress(listener);

    await emitEvent();
    await emitEvent({
      notification: { ...NOTIFICATION, data: { eventId: 'event-1', timestamp: '2000' } },
    });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('stops reporting after unsubscribe', async () => {
    const { onPress, emitEvent, listener } = await launchApp(platform);
    const unsubscribe = onPress(listener);

    unsubscribe();
    await emitEvent();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launching press once when it also arrives as an event', async () => {
    const { onPress, emitEvent, listener } = await launchApp(platform, {
      notification: NOTIFICATION,
    });
    onPress(listener);

    await emitEvent();

    expect(listener.mock.calls).toEqual([['event-1']]);
  });
});

describe('notification presses, Android only', () => {
  it('reports the initial notification', async () => {
    const { onPress, listener } = await launchApp('android', { notification: NOTIFICATION });

    onPress(listener);

    expect(listener.mock.calls).toEqual([['event-1']]);
  });
});
