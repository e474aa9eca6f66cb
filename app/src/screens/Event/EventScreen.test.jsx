import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectNoText,
  expectText,
  listCalls,
  PNG_FILE,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import { launchApp, platform, seeder } from '../../../test/fixture.js';

const openEvent = ({ id }, session) => launchApp({ link: `events/${id}`, session });

test('shows the fields of the event', async () => {
  const championship = await seeder.callApi(seeder.moderator, 'POST /championships', {
    name: 'Amber Cup',
    season: 2099,
  });
  await openEvent(
    await seeder.publishEvent({
      ...buildSchedule('2099-06-12', '2099-06-14'),
      championshipIds: [championship.id],
      classes: ['pitbike'],
      priceAmount: 165,
      info: { en: 'Paddock opens at 08:00' },
      registrationUrls: ['club.example/entry'],
    }),
  );

  const expectedTexts = [
    'Paddock opens at 08:00',
    'Round 1',
    'Race · Amber Cup 2099',
    'Pit bike',
    'Fri 12 Jun 2099, 10:00 – Sun 14 Jun 2099, 18:00',
    'Rīga, Latvia · 3,662 m',
    'Daugava Moto Club',
    'Register · €165',
    '0 riders attending',
    'Names stay private',
  ];
  for (const text of expectedTexts) await expectText(text);
});

test('shows track time with its offset when the device has another', async () => {
  const trackId = seeder.getTrack('Tor Poznań').id;
  await openEvent(
    await seeder.publishEvent({
      trackId,
      start: '2027-06-12T08:00:00Z',
      end: '2027-06-12T21:30:00Z',
    }),
  );
  await expectText(/10:00–23:30$/);
  await expectText(/Track time, UTC\+2$/);
});

test('a cancelled event shows its reason and cannot be attended', async () => {
  await openEvent(await seeder.cancelEvent(await seeder.publishEvent(), 'Flooded paddock'));
  await expectText('Flooded paddock');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('Share sends the title, date, track and link', async () => {
  const event = await seeder.publishEvent(buildSchedule('2027-06-12'));
  await openEvent(event);
  await pressButton('Share');
  expect(listCalls('share')).toEqual([
    `Round 1\n12 Jun · Biķernieku trase\n${platform.apiUrl}/share/events/${event.id}`,
  ]);
});

describe('galleries', () => {
  async function openWithMedia(fields, session) {
    const event = await seeder.publishEvent();
    const { payload } = await seeder.publishMedia({ eventId: event.id, ...fields });
    await openEvent(event, session);
    return payload;
  }

  test('a thumbnail opens the full image', async () => {
    const { path } = await openWithMedia({ kind: 'photo', file: PNG_FILE });
    await pressButton('Photo 1');
    await expectText('1 / 1');
    expect(screen.getByLabelText('Photo 1')).toHaveProp('uri', platform.apiUrl + path);
  });

  test('a video file plays in the app', async () => {
    await openWithMedia({ kind: 'video', url: 'video.example/lap.mp4?v=2' });
    expect(await screen.findByLabelText('Video')).toHaveProp(
      'uri',
      'https://video.example/lap.mp4?v=2',
    );
  });

  test('a video page opens in another app', async () => {
    await openWithMedia({ kind: 'video', url: 'video.example/watch' });
    await pressRole('link', 'Watch video');
    expect(listCalls('links')).toEqual(['https://video.example/watch']);
    expect(screen.queryByLabelText('Video')).toBeNull();
  });

  test('a moderator removes published media', async () => {
    await openWithMedia({ kind: 'livestream', url: 'live.example' }, seeder.moderator);
    await pressButton('Remove media');
    await pressButton('Remove');
    await expectNoText('Watch live');
  });
});
