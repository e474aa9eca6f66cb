import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  listCalls,
  listTexts,
  openTab,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import {
  launchApp,
  network,
  platform,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../../test/fixture.js';

let organizer;

beforeEach(async () => {
  organizer = await seeder.publishOrganizer({
    country: 'LV',
    description: { en: 'Track days', lv: 'Treniņu dienas' },
    phone: '2123 4567',
    email: 'info@club.example',
    socials: [{ url: 'tiktok.com/@club' }, { url: 'facebook.com.example.org/x' }],
  });
  setDeviceTime('2099-06-12T09:00Z');
});

const publishOwnEvent = (title, date, fields) =>
  seeder.publishEvent({
    organizerId: organizer.id,
    title: { en: title },
    ...buildSchedule(date),
    ...fields,
  });

const openOrganizer = ({ id } = organizer) => launchApp({ link: `organizers/${id}` });

test('opens from an event', async () => {
  await launchApp({ link: `events/${(await publishOwnEvent('Round 1', '2099-06-18')).id}` });
  await pressButton('Daugava Moto Club');
  await expectText('Next: 18 Jun, Biķernieku trase');
});

test("the card has the season's figures, without cancelled events", async () => {
  await publishOwnEvent('Past', '2099-05-01');
  await publishOwnEvent('Training', '2099-07-01', {
    type: 'training',
    trackId: seeder.getTrack('KymiRing').id,
  });
  await publishOwnEvent('Other season', '2098-07-01');
  await seeder.cancelEvent(await publishOwnEvent('Cancelled', '2099-06-20'));
  await openOrganizer();
  await expectText('Next: 1 Jul, KymiRing');
  for (const figure of ['Races: 1', 'Training days: 1', 'Tracks: 2'])
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
});

test('a guest gets no controls for members', async () => {
  await openOrganizer();
  await expectText('No new dates yet');
  expect(screen.queryByRole('button', { name: /Edit|Add event/ })).toBeNull();
});

describe('events', () => {
  beforeEach(async () => {
    await publishOwnEvent('Round 1', '2098-07-01');
    await publishOwnEvent('Round 2', '2099-08-01');
    await seeder.publishEvent({
      title: { en: 'Round of another organizer' },
      ...buildSchedule('2099-08-02'),
    });
    await openOrganizer();
    await expectText('2098');
  });

  test('Upcoming lists only the own future events', () => {
    expect(listTexts(/^Round/)).toEqual(['Round 2']);
  });

  test('a past season opens offline once the page was seen', async () => {
    await synchronizeApp();
    network.disconnect();
    await openOrganizer();
    await pressRole('radio', '2098');
    expect(listTexts(/^Round/)).toEqual(['Round 1']);
  });
});

describe('race calendar', () => {
  beforeEach(async () => {
    await publishOwnEvent('August race', '2099-08-15');
    await publishOwnEvent('November training', '2099-11-07', { type: 'training' });
    await openOrganizer();
    await expectText('August race');
    await openTab('Calendar');
  });

  test('opens on the month and day of the next event', () => {
    expect(listTexts(/August/)).toEqual(['August 2099', 'August race']);
  });

  test('an empty month offers the next month that has events', async () => {
    await pressButton('Next month');
    await pressButton('Next events: November 2099');
    await expectText('November training');
  });

  test('its filter is independent of the one on Home', async () => {
    await pressRole('checkbox', 'Training');
    await expectText('No events this month');
    await pressButton('Back');
    await expectText('August race');
  });
});

describe('contacts', () => {
  async function openContacts() {
    await openOrganizer();
    await openTab('Contacts');
  }

  test('the card has a button for each contact that exists', async () => {
    await openOrganizer();
    const buttons = await screen.findAllByRole('link');
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Phone',
      'Email',
      'TikTok',
      'Link',
    ]);
  });

  test.each([
    ['+371 21 234 567', 'tel:+37121234567'],
    ['info@club.example', 'mailto:info@club.example'],
    ['@club', 'https://tiktok.com/@club'],
    ['facebook.com.example.org', 'https://facebook.com.example.org/x'],
  ])('the row %s opens %s', async (name, expectedUrl) => {
    await openContacts();
    await pressRole('link', name);
    expect(listCalls('links')).toEqual([expectedUrl]);
  });

  test('a contact can be copied', async () => {
    await openContacts();
    await pressButton('Copy: Email');
    expect(listCalls('clipboard')).toEqual(['info@club.example']);
  });

  test('says so when no app handles a link', async () => {
    platform.links.hasHandler = false;
    await openContacts();
    await pressRole('link', 'info@club.example');
    await expectText('No app on this phone can open that');
  });

  test('the description is in the language of the app', async () => {
    platform.device.languageCodes = ['lv'];
    await openOrganizer();
    await openTab('Kontakti');
    await expectText('Treniņu dienas');
  });
});

describe('links to the page', () => {
  const getFeedUrl = language =>
    `${platform.apiUrl}/organizers/${organizer.id}/calendar.ics?language=${language}`;

  test('Subscribe opens a webcal URL in the language of the app', async () => {
    platform.device.languageCodes = ['et'];
    await openOrganizer();
    await pressButton('Telli kalender');
    expect(listCalls('links')).toEqual([getFeedUrl('et').replace('http:', 'webcal:')]);
  });

  test('without webcal, Subscribe offers the URL with instructions', async () => {
    platform.links.supportsWebcal = false;
    await openOrganizer();
    await pressButton('Subscribe to calendar');
    await expectText(/^In Google Calendar/);
    await pressButton('Copy');
    expect(listCalls('clipboard')).toEqual([getFeedUrl('en')]);
  });

  test('Share sends the name and the link', async () => {
    await openOrganizer();
    await pressButton('Share');
    expect(listCalls('share')).toEqual([
      `Daugava Moto Club\n${platform.apiUrl}/share/organizers/${organizer.id}`,
    ]);
  });
});

test('500 events open with as many requests as 5, and only the first rows are rendered', async () => {
  async function openWithEvents(eventCount) {
    organizer = await seeder.publishOrganizer();
    for (let index = 0; index < eventCount; index += 5) {
      await Promise.all(
        [1, 2, 3, 4, 5].map(day => publishOwnEvent(`Round ${index + day}`, `2099-07-0${day}`)),
      );
    }
    network.requests.length = 0;
    await openOrganizer();
    await screen.findByLabelText(`Races: ${eventCount}`);
    return network.requests.filter(request => request.includes(organizer.id)).length;
  }

  expect(await openWithEvents(5)).toBe(2);
  expect(await openWithEvents(500)).toBe(2);
  expect(listTexts(/^Round/).length).toBeLessThanOrEqual(10);
});
