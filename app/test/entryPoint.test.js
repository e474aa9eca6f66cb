// Starts app/index.js with the phone's own adapters, over mocks of the native libraries.
import { buildSchedule } from '../../dev/builders.js';
import { network, seeder } from './fixture.js';
import { createNativeState, mockNativeLibraries } from './nativeLibraries.js';

describe.each(['ios', 'android'])('on %s', operatingSystem => {
  let nativeState;
  let testingLibrary;
  let event;

  /** Evaluates every module again, as a new process does. */
  function startProcess() {
    jest.resetModules();
    process.env.EXPO_PUBLIC_API_URL = network.url;
    require('react-native').Platform.OS = operatingSystem;
    mockNativeLibraries(nativeState);
    require('../index.js');
  }

  const waitUntil = assertion => testingLibrary.waitFor(assertion, { timeout: 20_000 });

  async function pressRole(role, name) {
    testingLibrary.fireEvent.press(
      await waitUntil(() => testingLibrary.screen.getByRole(role, { name })),
    );
  }

  beforeEach(async () => {
    event = await seeder.publishEvent(buildSchedule('2099-06-19'));
    const { token, user } = await seeder.signIn();
    nativeState = createNativeState();
    Object.assign(nativeState.storageValues, {
      token: JSON.stringify(token),
      user: JSON.stringify(user),
    });
    startProcess();
    testingLibrary = require('@testing-library/react-native/pure');
    testingLibrary.render(require('react').createElement(nativeState.RootComponent));

    await pressRole('checkbox', 'Attend: Round 1');
    await waitUntil(() => expect(nativeState.storageValues.attendeeCounts).toContain(event.id));
  });

  afterEach(() => testingLibrary.cleanup());

  test('attending schedules two triggers in notifee', () =>
    waitUntil(() =>
      expect([...nativeState.triggers.values()]).toEqual([
        { title: 'In one week: Round 1', timestamp: Date.parse('2099-06-12T06:00Z') },
        { title: 'Tomorrow: Round 1', timestamp: Date.parse('2099-06-18T06:00Z') },
      ]),
    ));

  test("a move reaches expo-calendar and keeps the rider's own alert", async () => {
    const alarms = [{ relativeOffset: -60 }];
    await pressRole('button', /^Round 1/);
    await pressRole('button', 'Add to calendar');
    await waitUntil(() => expect(nativeState.calendarEvents).toHaveLength(1));
    nativeState.calendarEvents[0].alarms = alarms;

    const { start } = await seeder.editEvent(event, buildSchedule('2099-06-26'));
    await nativeState.runTask();

    expect(nativeState.calendarEvents).toMatchObject([{ startDate: new Date(start), alarms }]);
  });

  test("the background task of a new process removes a cancelled event's triggers", async () => {
    await waitUntil(() => expect(nativeState.triggers.size).toBe(2));
    testingLibrary.cleanup();
    await seeder.cancelEvent(event);

    startProcess();
    await nativeState.runTask();

    expect(nativeState.triggers.size).toBe(0);
  });
});
