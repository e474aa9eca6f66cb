import { screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import { expectText, listTexts, openTab, PNG_FILE } from '../../../test/actions.js';
import { enterForeground, launchApp, seeder, setDeviceTime } from '../../../test/fixture.js';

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
  await launchApp({ session });
  await openTab('My Events');
}

test('a guest sees what signing in gives', async () => {
  await launchApp();
  await openTab('My Events');
  await expectText(/get reminders/);
});

describe('Upcoming', () => {
  test('the card has the next event that is not cancelled, with its countdown and reminder', async () => {
    await seeder.cancelEvent(await attendNewEvent('Round 1', ['2099-06-14']));
    await attendNewEvent('Round 2', ['2099-06-18']);
    await openMyEvents();
    await expectText('Next · In 6 days');
    await expectText('Reminder on Wed 17 Jun, 09:00');
    expect(listTexts(/^(Round|Cancelled)/)).toEqual(['Round 2', 'Round 1', 'Cancelled']);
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
