import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  expectTexts,
  fillField,
  listTexts,
  pickDateOrTime,
  pressButton,
  pressRole,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import {
  launchSynchronized,
  publishAttendedEvent,
  publishManagedOrganizer,
  seeder,
  synchronizeApp,
} from '../../../test/fixture.js';

let event;
let member;

beforeEach(async () => {
  let organizer;
  ({ organizer, member } = await publishManagedOrganizer());
  ({ event } = await publishAttendedEvent({
    organizerId: organizer.id,
    ...buildSchedule('2099-06-12'),
  }));
});

async function openScreen() {
  await launchSynchronized({ session: member, link: `events/${event.id}` });
  await pressButton('Change status');
}

async function fillChange(optionName) {
  await openScreen();
  await pressRole('radio', optionName);
  await fillField('Reason', 'Flooded paddock');
}

test.each([
  ['scheduled', () => {}, ['Postpone', 'Cancel']],
  ['postponed', () => seeder.postponeEvent(event), ['Reinstate', 'Cancel']],
  ['cancelled', () => seeder.cancelEvent(event), ['Reinstate']],
])(
  'a %s event offers the changes that it allows',
  async (description, changeEvent, expectedNames) => {
    await changeEvent();
    await openScreen();
    await expectTexts(/^(Postpone|Cancel|Reinstate|Entered by mistake)$/, [
      ...expectedNames,
      'Entered by mistake',
    ]);
  },
);

test.each([
  ['Postpone', 'This event is postponed'],
  ['Cancel', 'This event is cancelled'],
])('%s leads to "%s" after approval', async (optionName, expectedText) => {
  await fillChange(optionName);
  await seeder.approveSubmission(await submitForReview());
  await synchronizeApp();
  expect(listTexts(/^(This event|Flooded)/)).toEqual([expectedText, 'Flooded paddock']);
});

test('Reinstate takes a new date', async () => {
  await seeder.postponeEvent(event);
  await openScreen();
  await pickDateOrTime('Start, Date', '2099-07-03');
  expect(await submitForReview()).toMatchObject({
    kind: 'reinstatement',
    payload: buildSchedule('2099-07-03'),
  });
});

test('an attended event is not removed without a replacement', async () => {
  await fillChange('Entered by mistake');
  await pressButton('Submit');
  await expectText(/^Riders attend this event/);
});

test('a removal names the event that riders move to', async () => {
  const { id: replacementId } = await seeder.publishEvent({
    organizerId: event.organizerId,
    title: { en: 'Round 2' },
  });
  await fillChange('Entered by mistake');
  await selectOption('Move riders to', /^Round 2/);
  expect(await submitForReview()).toMatchObject({ kind: 'removal', payload: { replacementId } });
});

test('a second change replaces the pending one', async () => {
  await seeder.callApi(member, `POST /events/${event.id}/cancellation`, { reason: 'Rain' });
  await openScreen();
  await pressRole('radio', 'Postpone');
  expect((await submitForReview()).payload).toEqual({ reason: 'Rain', isPostponed: true });
});

test('says so if a colleague cancelled the event first', async () => {
  await fillChange('Postpone');
  await seeder.cancelEvent(event);
  await pressButton('Submit');
  await expectText('This event has been cancelled or postponed');
});
