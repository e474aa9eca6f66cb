import { screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectLabel,
  expectResponse,
  expectText,
  listTexts,
  openTab,
  PNG_FILE,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import {
  enterForeground,
  launchApp,
  launchSynchronized,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../../test/fixture.js';

let session;

beforeEach(async () => {
  session = await seeder.signIn({ displayName: 'Rider 46' });
});

async function attendNewEvent(title, [firstDate, lastDate], fields) {
  const event = await seeder.publishEvent({
    title: { en: title },
    ...buildSchedule(firstDate, lastDate),
    ...fields,
  });
  await seeder.attendEvent(session, event);
  return event;
}

async function openMyEvents() {
  setDeviceTime('2099-06-12T09:00Z');
  await launchSynchronized({ session });
  await openTab('My Events');
}

test('a guest sees what signing in gives', async () => {
  await launchApp();
  await openTab('My Events');
  await expectText(/get reminders/);
});

describe('Upcoming', () => {
  test('the card has the next event that is not cancelled', async () => {
    await seeder.cancelEvent(await attendNewEvent('Round 1', ['2099-06-14']));
    await attendNewEvent('Round 2', ['2099-06-18']);
    await openMyEvents();
    expect(listTexts(/^(Round|Cancelled)/)).toEqual(['Round 2', 'Round 1', 'Cancelled']);
  });

  test.each([
    'Next · In 6 days',
    '18 Jun · 10:00 · Biķernieku trase',
    'Reminder on Wed 17 Jun, 09:00',
  ])('the card says "%s"', async expectedText => {
    await attendNewEvent('Round 1', ['2099-06-18']);
    await openMyEvents();
    await expectText(expectedText);
  });

  test('a postponed event stays after its old date', async () => {
    await seeder.postponeEvent(await attendNewEvent('Round 1', ['2099-05-01']));
    await openMyEvents();
    expect(listTexts(/^(Upcoming|New date|Round)/)).toEqual([
      'Upcoming · 1',
      'New date to be announced',
      'Round 1',
    ]);
  });

  test('a moved event shows its previous date and track', async () => {
    const event = await attendNewEvent('Round 1', ['2099-06-28']);
    await seeder.editEvent(event, {
      ...buildSchedule('2099-07-05'),
      trackId: seeder.getTrack('Porsche Ring').id,
    });
    await openMyEvents();
    await expectText('Moved from 28 Jun');
    await expectText('Moved from Biķernieku trase');
  });

  test('only overlapping events that will take place are marked', async () => {
    await attendNewEvent('Round 1', ['2099-06-18', '2099-06-20']);
    await attendNewEvent('Round 2', ['2099-06-19']);
    await attendNewEvent('Round 3', ['2099-06-25']);
    await seeder.cancelEvent(
      await attendNewEvent('Round 4', ['2099-06-25', '2099-06-26'], {
        start: '2099-06-25T09:00:00Z',
      }),
    );
    await openMyEvents();
    await expectText('Upcoming · 4');
    const badge = 'Overlaps another event';
    expect(listTexts(/^(Round|Overlaps)/)).toEqual([
      'Round 1',
      badge,
      'Round 2',
      badge,
      'Round 3',
      'Round 4',
    ]);
  });

  test('a live event moves to Past after its last day', async () => {
    await attendNewEvent('Round 1', ['2099-06-12', '2099-06-14']);
    await openMyEvents();
    await expectText(/Live now · Day 1 of 3/);
    setDeviceTime('2099-06-14T21:00Z');
    await enterForeground();
    await expectText('Past · 1');
    await expectText('Tap Attend on any event.');
  });
});

describe.each([
  ['the Next card', 'Round 1'],
  ['a row', 'Round 2'],
])('un-attending %s', (description, title) => {
  const TITLES = ['Round 1', 'Round 2', 'Round 3'];

  beforeEach(async () => {
    for (const [index, name] of TITLES.entries()) {
      const event = await attendNewEvent(name, [`2099-07-0${index + 1}`], {
        registrationUrls: ['club.example/entry'],
      });
      await seeder.attendEvent(session, event, { isRegistered: true });
    }
    await openMyEvents();
    await pressRole('checkbox', `Attend: ${title}`);
    await synchronizeApp();
  });

  test('keeps its position', () => {
    expect(listTexts(/^Round/)).toEqual(TITLES);
  });

  test('is undone by a second tap, with the registered mark', async () => {
    await pressRole('checkbox', `Attend: ${title}`);
    await expectResponse(session, 'GET /me/attendance', {
      items: TITLES.map(() => ({ isRegistered: true })),
    });
  });

  test('removes it once the rider leaves the tab', async () => {
    await openTab('Home');
    await openTab('My Events');
    expect(listTexts(/^Round/)).toEqual(TITLES.filter(name => name !== title));
  });
});

describe('Past', () => {
  async function openPast() {
    await openMyEvents();
    await openTab(/^Past · /);
  }

  test('lists seasons and events newest first', async () => {
    await attendNewEvent('Round 1', ['2098-08-01']);
    await attendNewEvent('Round 2', ['2099-05-01']);
    await attendNewEvent('Round 3', ['2099-06-01']);
    await openPast();
    expect(listTexts(/^(Round|Your \d)/)).toEqual([
      'Your 2099 season',
      'Round 3',
      'Round 2',
      'Your 2098 season',
      'Round 1',
    ]);
  });

  test('counts each day and track once, without cancelled events', async () => {
    await attendNewEvent('Round 1', ['2099-05-01', '2099-05-03']);
    await attendNewEvent('Round 2', ['2099-05-03']);
    await seeder.cancelEvent(
      await attendNewEvent('Round 3', ['2099-06-01'], { trackId: seeder.getTrack('KymiRing').id }),
    );
    await openPast();
    for (const figure of ['Events: 2', 'Days on track: 3', 'Tracks: 1'])
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  });

  test("a lap time that is recorded from a row has the event's date", async () => {
    await attendNewEvent('Round 1', ['2099-05-02']);
    await openPast();
    await pressButton('Record my best: Biķernieku trase');
    await expectLabel('Date: 2 May 2099');
  });

  test('a row shows that results and photos exist', async () => {
    const { id: eventId } = await attendNewEvent('Round 1', ['2099-05-01']);
    await seeder.publishMedia({ eventId, kind: 'result', url: 'timing.example' });
    await seeder.publishMedia({ eventId, kind: 'photo', file: PNG_FILE });
    await openPast();
    expect(listTexts(/Results|photo/)).toEqual(['Results', '1 photo']);
  });

  test("a row shows the rider's best at its track, or offers to record one", async () => {
    const { track } = await attendNewEvent('Round 1', ['2099-05-02']);
    await attendNewEvent('Round 2', ['2099-05-01'], { trackId: seeder.getTrack('KymiRing').id });
    await seeder.saveLapTime(session, track, { timeMs: 78_204 });
    await openPast();
    await waitFor(() =>
      expect(listTexts(/best/)).toEqual(['Your best here 1:18.204', 'Record my best']),
    );
  });
});
