import { buildSchedule } from '../../../../dev/builders.js';
import { expectText, listTexts, openSetting, pressButton } from '../../../test/actions.js';
import { launchApp, publishManagedOrganizer, seeder } from '../../../test/fixture.js';
import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';

const TRACK = {
  country: 'PL',
  town: 'Stryków',
  lat: 51.87,
  lng: 19.53,
  lengthM: 1477,
  timeZone: 'Europe/Warsaw',
};

let event;
let organizer;
let member;

beforeEach(async () => {
  ({ organizer, member } = await publishManagedOrganizer());
  organizer = await seeder.editOrganizer(organizer, { country: 'LV' });
  event = await seeder.editEvent(await seeder.publishEvent({ organizerId: organizer.id }), {
    priceAmount: 60,
  });
});

const submitAsMember = (route, body) => seeder.callApi(member, route, body);

/** By kind, the text that Review must show, and a function that submits it. */
const CASES = {
  application: [
    'Organizer',
    async () =>
      seeder.callApi(await seeder.signIn(), 'POST /applications', {
        kind: 'organizer',
        organizerId: organizer.id,
        reason: 'Secretary',
      }),
  ],
  event: [
    'Round 2',
    en => seeder.submitEvent(member, { organizerId: organizer.id, title: { en } }),
  ],
  eventEdit: ['Gate at 07:00', changeNote => seeder.submitEventEdit(member, event, { changeNote })],
  cancellation: [
    'Rain',
    reason => submitAsMember(`POST /events/${event.id}/cancellation`, { reason }),
  ],
  reinstatement: [
    /^Now: Fri 12 Jun 2099/,
    async () => {
      await seeder.cancelEvent(event);
      return submitAsMember(`POST /events/${event.id}/reinstatement`, buildSchedule('2099-06-12'));
    },
  ],
  removal: [
    'Entered twice',
    reason => submitAsMember(`POST /events/${event.id}/removal`, { reason }),
  ],
  organizer: [
    'Now: Press · press@club.example',
    () =>
      submitAsMember(`PUT /organizers/${organizer.id}`, {
        ...organizer,
        contacts: [{ role: 'press', email: 'press@club.example' }],
      }),
  ],
  media: [
    'https://video.example/lap',
    url => seeder.submitMedia(member, { eventId: event.id, kind: 'video', url }),
  ],
  track: [
    '1,477 m',
    () => submitAsMember('POST /tracks/proposals', { ...TRACK, name: 'Tor Łódź' }),
  ],
  championship: [
    '2099',
    season => submitAsMember('POST /championships/proposals', { name: 'Amber Cup', season }),
  ],
};

describe.each(Object.keys(SUBMISSION_KINDS))('%s, for records that were edited before', kind => {
  const [expectedText, submitCase] = CASES[kind];

  beforeEach(async () => {
    await submitCase(expectedText);
    await launchApp({ session: seeder.moderator });
    await openSetting('Review Queue');
    await pressButton(/@example\.test/);
    await expectText('Approve');
  });

  test('shows its content instead of translation keys or raw values', () => {
    expect(listTexts(expectedText)).not.toEqual([]);
    expect(listTexts(/undefined|null|^[a-z]\w+\.(?!example)\w+$/)).toEqual([]);
  });

  test('can be approved', async () => {
    await pressButton('Approve');
    await expectText('Nothing to review');
  });
});
