import { screen, waitFor } from '@testing-library/react-native';
import { getRelativeDate } from '../../../../dev/builders.js';
import {
  completeSignIn,
  expectResponse,
  expectText,
  expectTexts,
  fillField,
  listCalls,
  listTexts,
  openSetting,
  openTab,
  pickDateOrTime,
  pressAndConfirm,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import { launchApp, network, platform, seeder, synchronizeApp } from '../../../test/fixture.js';

const TRACK_NAME = 'Biķernieku trase';

let track;

beforeEach(() => {
  track = seeder.getTrack(TRACK_NAME);
});

async function openTrack(session) {
  await launchApp({ session });
  await pressButton('Tracks');
  await pressButton(TRACK_NAME);
}

async function addRider(displayName, timeMs) {
  const session = await seeder.signIn({ displayName });
  await seeder.saveLapTime(session, track, { timeMs });
  return session;
}

// The rider's own row is repeated in the footer.
const expectLeaderboard = (...rows) =>
  expectTexts(
    /^(\d$|Rider |\d:)/,
    [...rows, rows.find(([, name]) => name.endsWith('(you)'))].flat(),
  );

async function saveNewLapTime(time) {
  await fillField('Lap time', time);
  await fillField('Bike make and model', 'Yamaha R6');
  await pressRole('radio', '600cc');
  await pressButton('Save');
}

test('shows the map above the town, country and length', async () => {
  await openTrack();
  expect((await screen.findByLabelText(`Map: ${TRACK_NAME}`)).props.html).toContain(
    String(track.lat),
  );
  expect(listTexts(/Latvia| m$/)).toEqual(['Rīga, Latvia', '3,662 m']);
});

test('a track outside the tiles shows its coordinates', async () => {
  await seeder.callApi(seeder.moderator, `PUT /tracks/${track.id}`, {
    ...track,
    lat: 36.708,
    lng: -6.034,
  });
  await openTrack();
  await expectText('36.70800, -6.03400');
});

test('lists the upcoming events of only this track', async () => {
  await seeder.publishEvent();
  await seeder.publishEvent({ title: { en: 'Round 2' }, trackId: seeder.getTrack('KymiRing').id });
  await openTrack();
  await openTab('Upcoming events');
  await waitFor(() => expect(listTexts(/^Round/)).toEqual(['Round 1']));
});

test('saving 1:32.450 ranks the rider and marks the row', async () => {
  await addRider('Rider A', 90_000);
  await addRider('Rider C', 95_000);
  const session = await seeder.signIn({ displayName: 'Rider B' });
  await openTrack(session);
  await pressButton('Record my best');
  await saveNewLapTime('1:32.450');

  await expectLeaderboard(
    ['1', 'Rider A', '1:30.000'],
    ['2', 'Rider B (you)', '1:32.450'],
    ['3', 'Rider C', '1:35.000'],
  );
  expect(await seeder.listItems(session, '/me/laptimes')).toMatchObject([{ timeMs: 92_450 }]);
});

test('saving 1:31.900 replaces the entry', async () => {
  await openTrack(await addRider('Rider B', 92_450));
  await pressButton('Edit my best');
  await fillField('Lap time', '1:31.900');
  await pressButton('Save');
  await expectLeaderboard(['1', 'Rider B (you)', '1:31.900']);
});

test.each([
  ['0:10.000', 'A lap time must be between 0:30.000 and 10:00.000'],
  ['1:75.000', 'Seconds must be below 60'],
  ['1.32', /^Enter minutes, seconds and thousandths/],
])('%s shows its cause and is not saved', async (time, expectedMessage) => {
  const session = await seeder.signIn({ displayName: 'Rider B' });
  await openTrack(session);
  await pressButton('Record my best');
  await saveNewLapTime(time);
  await expectText(expectedMessage);
  expect(await seeder.listItems(session, '/me/laptimes')).toEqual([]);
});

test('a guest signs in and is asked for a display name', async () => {
  await openTrack();
  await pressButton('Record my best');
  await completeSignIn();
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
  await fillField('Display name', 'Rider N');
  await saveNewLapTime('1,32,450');
  await expectLeaderboard(['1', 'Rider N (you)', '1:32.450']);
});

test('the picked date is unchanged on a device in New York', async () => {
  platform.device.timeZone = 'America/New_York';
  await openTrack(await addRider('Rider B', 92_450));
  await pressButton('Edit my best');
  await pickDateOrTime('Date', '2020-06-12');
  await pressButton('Save');
  await expectText(/600cc · 12 Jun 2020/);
});

test('Delete removes the own entry', async () => {
  await openTrack(await addRider('Rider B', 92_450));
  await pressButton('Edit my best');
  await pressButton('Delete');
  await pressButton('Remove');
  await expectText('No lap times yet');
});

describe('editing my best', () => {
  let session;

  beforeEach(async () => {
    session = await addRider('Rider B', 92_450);
    await openTrack(session);
    await pressButton('Edit my best');
  });

  test("gives a new time today's date", async () => {
    await fillField('Lap time', '1:31.900');
    await pressButton('Save');
    await expectResponse(session, 'GET /me/laptimes', { items: [{ setOn: getRelativeDate(0) }] });
  });

  test('asks before a slower time replaces it', async () => {
    await fillField('Lap time', '1:40.000');
    await pressButton('Save');
    await expectText(/^Your best here is 1:32.450/);
    await pressButton('Replace');
    await expectLeaderboard(['1', 'Rider B (you)', '1:40.000']);
  });

  test('opens Sign In for Delete after the session has ended', async () => {
    await network.waitForServer();
    await seeder.callApi(session, 'DELETE /auth/session');
    await pressButton('Delete');
    await pressButton('Remove');
    await expectText('Sign In');
  });
});

describe("another rider's row", () => {
  async function pressAction(name, session) {
    await addRider('Rider B', 92_450);
    await openTrack(session);
    await pressButton('More actions: Rider B');
    await pressButton(name);
  }

  test('can be reported by email', async () => {
    await pressAction('Report');
    await waitFor(() =>
      expect(decodeURIComponent(listCalls('links')[0])).toMatch(/^mailto:.*Rider B.*1:32\.450/s),
    );
  });

  test('stays hidden on this phone after a restart', async () => {
    await addRider('Rider A', 90_000);
    await pressAction('Hide this rider on my phone');
    await synchronizeApp();
    await openTrack();
    await expectTexts(/^Rider /, ['Rider A']);
  });

  test('is removed by a moderator', async () => {
    await pressAction('Remove lap time', seeder.moderator);
    await pressButton('Remove');
    await expectText('No lap times yet');
  });

  test('is hidden by a suspension until a moderator lifts it', async () => {
    await pressAction('Suspend', seeder.moderator);
    await pressButton('Suspend');
    await expectText('No lap times yet');

    await launchApp();
    await openSetting('Review Queue');
    await pressButton('Suspended users');
    await pressAndConfirm(/^Lift suspension/);

    await expectResponse(null, `GET /tracks/${track.id}`, {
      leaderboard: [{ displayName: 'Rider B' }],
    });
  });
});
