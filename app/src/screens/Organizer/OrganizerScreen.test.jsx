import { listDates } from '@amberlap/shared';
import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  completeSignIn,
  expectResponse,
  expectText,
  expectTexts,
  fillField,
  listCalls,
  listTexts,
  openTab,
  pressButton,
  pressRole,
  submitForReview,
} from '../../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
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
    contacts: [
      { role: 'entries', name: 'Race office', phone: '2123 4568', email: 'entries@club.example' },
    ],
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
  await expectText('Latvia · 1 race');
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
  await expectText('Latvia · 1 race · 1 training day');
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
      organizerId: (await seeder.publishOrganizer({ name: 'Zemgale Riders' })).id,
      title: { en: 'Round of another organizer' },
      ...buildSchedule('2099-08-02'),
    });
    await openOrganizer();
    await expectText('2098');
  });

  test('Upcoming lists only the own future events', () => {
    expect(listTexts(/^Round/)).toEqual(['Round 2']);
  });

  test('the Training chip leaves out the races', async () => {
    await pressRole('checkbox', 'Training');
    await expectText('No upcoming events match these filters.');
  });

  test('a past season opens offline', async () => {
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
    expect(listTexts(/^August/)).toEqual(['August 2099', 'August race']);
  });

  test('an empty month offers the next month that has events', async () => {
    await pressButton('Next month');
    await pressButton('Next events: November 2099');
    await expectText('November training');
  });

  test('its filter is independent of the one on Home', async () => {
    await pressRole('checkbox', 'Training');
    await expectText('No events this month match your filters');
    await pressButton('Back');
    await expectText('August race');
  });
});

test('a month with only a cancelled event lists it', async () => {
  await seeder.cancelEvent(await publishOwnEvent('Round 1', '2099-06-20'));
  await openOrganizer();
  await expectText('Round 1');
  await openTab('Calendar');
  expect(listTexts(/^(Round|No events)/)).toEqual(['Round 1']);
});

test('"Do you run this page?" applies for that page after sign-in', async () => {
  await openOrganizer();
  await openTab('Contacts');
  await pressButton('Do you run this page?');
  await completeSignIn();
  await fillField('Reason', 'I am the secretary');
  expect((await submitForReview()).payload).toMatchObject({
    kind: 'organizer',
    organizerId: organizer.id,
  });
});

test('a moderator deletes a page that has no events', async () => {
  await launchApp({ session: seeder.moderator, link: `organizers/${organizer.id}` });
  await openTab('Contacts');
  await pressButton('Delete this page');
  await pressButton('Delete');
  await expectResponse(null, 'GET /organizers', { items: [] });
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
    ['Phone: Entries and licences · Race office', 'tel:+37121234568'],
    ['Email: Entries and licences · Race office', 'mailto:entries@club.example'],
    ['@club', 'https://tiktok.com/@club'],
    ['facebook.com.example.org', 'https://facebook.com.example.org/x'],
  ])('the row %s opens %s', async (name, expectedUrl) => {
    await openContacts();
    await pressRole('link', name);
    expect(listCalls('links')).toEqual([expectedUrl]);
  });

  test('two links with one host show their paths', async () => {
    await seeder.editOrganizer(organizer, {
      socials: [{ url: 'club.example/shop' }, { url: 'club.example/forum' }],
    });
    await openContacts();
    await expectTexts(/^club\.example/, ['club.example/shop', 'club.example/forum']);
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

test('opening the page makes no request', async () => {
  await launchSynchronized();
  await pressButton('Organizers');
  network.hangRequests(/./);
  await pressButton('Daugava Moto Club');
  await expectText('No new dates yet');
  expect(network.requests).not.toContainEqual(expect.stringContaining(organizer.id));
});

test('of 52 events only the first rows are rendered', async () => {
  await publishOwnEvent('Round', '2099-07-01', {
    additionalDates: listDates('2099-07-02', '2099-08-21'),
  });
  await openOrganizer();
  await expectText('Latvia · 52 races');
  expect(listTexts(/^Round/).length).toBeLessThanOrEqual(10);
});
