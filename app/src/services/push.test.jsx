import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../dev/builders.js';
import {
  expectNoText,
  expectReminderCount,
  expectText,
  openTab,
  pressRole,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  network,
  platform,
  publishAttendedEvent,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../test/fixture.js';
import { startRuntime, terminateApp } from '../../test/renderApp.jsx';
import { createPollingPushGateway } from '../platform/pollingPushGateway.js';

const listDisplayedTitles = () => platform.notifications.displayed.map(({ title }) => title);

describe('with the fake gateway', () => {
  let event;

  beforeEach(async () => {
    const attendance = await publishAttendedEvent();
    event = attendance.event;
    await launchApp({ session: attendance.session });
    await expectText('Round 1');
    await synchronizeApp();
  });

  const sendMessages = (...titles) =>
    act(() =>
      platform.pushGateway.sendMessages(
        titles.map(title => ({ id: title, kind: 'changes', eventId: event.id, title, body: '' })),
      ),
    );

  test('a message refreshes the lists and reminders', async () => {
    await seeder.cancelEvent(event);
    await sendMessages('Cancelled: Round 1');
    await expectNoText('Round 1');
    await expectReminderCount(0);
  });

  test('pressing its notification opens the event', async () => {
    await sendMessages('Changed: Round 1');
    await act(() => platform.notifications.pressNotification(platform.notifications.displayed[0]));
    await expectText('1 rider attending');
  });

  test('many messages become one summary', async () => {
    await sendMessages('A', 'B', 'C', 'D');
    expect(platform.notifications.displayed).toMatchObject([
      { title: '4 event updates', body: 'A\nB\nC\nD' },
    ]);
  });
});

describe('with the production gateway', () => {
  beforeEach(async () => {
    platform.createPushGateway = createPollingPushGateway;

    await launchApp({ session: await seeder.signIn() });
    await synchronizeApp();
  });

  test('a submitted event appears and is announced only after approval', async () => {
    const submission = await seeder.submitEvent(await seeder.signInContributor());
    await enterForeground();
    await synchronizeApp();
    expect([screen.queryByText('Round 1'), listDisplayedTitles()]).toEqual([null, []]);

    await seeder.approveSubmission(submission);
    await synchronizeApp();

    await expectText('Round 1');
    expect(listDisplayedTitles()).toEqual(['New event: Round 1']);
  });

  test('after a switch to Lithuanian, the interface and the next message are Lithuanian', async () => {
    await openTab('Settings');
    await pressRole('radio', 'Lietuvių');
    await expectText('Kalba');
    await seeder.publishEvent();
    await synchronizeApp();
    expect(listDisplayedTitles()).toEqual(['Naujas renginys: Round 1']);
  });

  test('the background task displays a message once', async () => {
    terminateApp();
    await seeder.publishEvent();
    await startRuntime(platform).synchronizeDevice();
    await startRuntime(platform).synchronizeDevice();
    expect(listDisplayedTitles()).toEqual(['New event: Round 1']);
  });

  test('a message that could not be displayed is delivered again', async () => {
    await seeder.publishEvent();
    jest
      .spyOn(platform.notifications, 'displayNotification')
      .mockRejectedValueOnce(new Error('display failed'));
    await synchronizeApp();
    await synchronizeApp();
    expect(listDisplayedTitles()).toEqual(['New event: Round 1']);
  });

  test('messages are fetched within 60 s while the app is active', async () => {
    await seeder.publishEvent();
    setDeviceTime(Date.now() + 54_000);
    await waitFor(() => expect(listDisplayedTitles()).toEqual(['New event: Round 1']));
  });

  test('a message of an unknown kind is displayed', async () => {
    network.editResponses(/push\/messages/, ({ items }) =>
      items.forEach(message => (message.kind = 'weather')),
    );
    await seeder.publishEvent();
    await synchronizeApp();
    expect(listDisplayedTitles()).toEqual(['New event: Round 1']);
  });

  test('a summary gives each title its date', async () => {
    const days = [1, 2, 3, 4, 5];
    for (const day of days) await seeder.publishEvent(buildSchedule(`2099-06-0${day}`));
    await synchronizeApp();
    expect(platform.notifications.displayed[0].body.split('\n')).toEqual(
      days.map(day => `New event: Round 1 · ${day} Jun 2099`),
    );
  });
});
