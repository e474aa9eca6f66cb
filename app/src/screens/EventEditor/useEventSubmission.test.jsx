import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  expectValue,
  fillField,
  listReviewItems,
  pickDateOrTime,
  pressButton,
  submitForReview,
} from '../../../test/actions.js';
import {
  launchApp,
  publishManagedOrganizer,
  seeder,
  synchronizeApp,
} from '../../../test/fixture.js';

const INFO_LABEL = 'Official information (English)';

let event;

beforeEach(async () => {
  const { organizer, member } = await publishManagedOrganizer();
  event = await seeder.publishEvent({
    organizerId: organizer.id,
    info: { en: 'Bring tyres.' },
    ...buildSchedule('2099-10-31'),
  });
  await launchApp({ session: member, link: `events/${event.id}` });
  await pressButton('Edit event');
  await fillField('Entry price', '70');
});

async function publishEdit() {
  await seeder.approveSubmission(await submitForReview());
  return seeder.getEvent(event.id);
}

test("a colleague's change to other fields survives, also after a synchronization", async () => {
  const changes = {
    info: { en: 'Bring tyres. No dogs.' },
    registrationUrls: ['https://club.example/a'],
  };
  await seeder.editEvent(event, changes);
  await synchronizeApp();
  expect(await publishEdit()).toMatchObject({ ...changes, priceAmount: 70 });
});

test("a change of time conflicts with a colleague's change of date", async () => {
  await pickDateOrTime('Start, Time', '09:30');
  await seeder.editEvent(event, buildSchedule('2099-11-06'));
  await pressButton('Submit');
  await expectText(/^Fri 6 Nov 2099, 10:00–18:00/);
});

describe("after a conflict with a colleague's change to the same text", () => {
  beforeEach(async () => {
    await fillField(INFO_LABEL, 'Bring fuel.');
    await seeder.editEvent(event, { title: { en: 'Renamed' }, info: { en: 'No dogs.' } });
    await pressButton('Submit');
    await expectText(/^Someone else changed this first/);
  });

  test('the form keeps the typed text', () => expectValue(INFO_LABEL, 'Bring fuel.'));

  test('the form shows the published text', () => expectText('No dogs.'));

  test('an untouched field has its published value', () =>
    expectValue('Title (English)', 'Renamed'));

  test('submitting again decides', async () => {
    expect(await publishEdit()).toMatchObject({
      title: { en: 'Renamed' },
      info: { en: 'Bring fuel.' },
      priceAmount: 70,
    });
  });
});

test('a new date for a cancelled event offers to reinstate it, and keeps the other changes', async () => {
  await seeder.cancelEvent(event);
  await pickDateOrTime('Start, Date', '2099-11-07');
  await pressButton('Submit');
  await pressButton('Reinstate');
  await expectText('Sent for review');

  for (const item of await listReviewItems()) await seeder.approveSubmission(item);

  expect(await seeder.getEvent(event.id)).toMatchObject({
    status: 'published',
    firstDate: '2099-11-07',
    priceAmount: 70,
  });
});
