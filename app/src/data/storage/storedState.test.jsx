import { expectReminderCount, expectRequest, expectText, openTab } from '../../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  network,
  platform,
  publishAttendedEvent,
  relaunchOffline,
  seeder,
  synchronizeApp,
} from '../../../test/fixture.js';

const findBucketKey = ({ id }) =>
  Object.keys(platform.storage.values).find(
    key => key.startsWith('events:') && platform.storage.values[key].includes(id),
  );

function editStoredValue(key, mutateValue) {
  const value = JSON.parse(platform.storage.values[key]);
  mutateValue(value);
  platform.storage.values[key] = JSON.stringify(value);
}

describe('the stored catalog', () => {
  let event;

  beforeEach(async () => {
    event = await seeder.publishEvent();
    await launchSynchronized();
  });

  test('is continued from its cursor after a restart', async () => {
    network.requests.length = 0;
    await launchSynchronized();
    expect(network.requests).not.toContain('GET /catalog');
  });

  test('rewrites only the bucket of a changed event', async () => {
    const setItem = jest.spyOn(platform.storage, 'setItem');
    await seeder.cancelEvent(event);
    await synchronizeApp();
    const keys = setItem.mock.calls.map(([key]) => key);
    expect(keys.filter(key => key !== 'catalogPosition')).toEqual([findBucketKey(event)]);
  });

  test('recovers from an unreadable bucket', async () => {
    platform.storage.values[findBucketKey(event)] = '[{"id":';
    await launchApp();
    await expectText('Round 1');
  });

  test('recovers a change whose bucket could not be written', async () => {
    const { setItem } = platform.storage;
    console.error.mockImplementation(() => {});
    platform.storage.setItem = (key, value) =>
      key.startsWith('events:')
        ? Promise.reject(new Error('storage is full'))
        : setItem(key, value);
    await seeder.editEvent(event, { title: { en: 'Renamed' } });
    await synchronizeApp();
    console.error.mockClear();
    platform.storage.setItem = setItem;

    await launchApp();

    await expectText('Renamed');
  });

  test('is replaced by a snapshot in another version of the app', async () => {
    editStoredValue('catalogPosition', position => (position.appVersion = '0.0.1'));
    network.requests.length = 0;
    await launchApp();
    await expectRequest(/^GET \/catalog$/);
  });
});

describe.each([
  ['lacks a preference', () => editStoredValue('user', user => delete user.notifyPrefs.media)],
  ['is unreadable', () => (platform.storage.values.user = '{"id":')],
])('when the stored user %s', (description, damageUser) => {
  beforeEach(async () => {
    await launchSynchronized(await publishAttendedEvent());
    damageUser();
    await relaunchOffline();
  });

  test('the rider is still signed in', async () => {
    await openTab('My Events');
    await expectText('Upcoming · 1');
  });

  test('the reminders stay', () => expectReminderCount(2));
});
