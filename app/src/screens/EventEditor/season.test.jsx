import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  listReviewItems,
  openSetting,
  pickDateOrTime,
  pressButton,
  pressRole,
  selectOption,
} from '../../../test/actions.js';
import { launchSynchronized, publishManagedOrganizer, seeder } from '../../../test/fixture.js';

const ROUNDS = [
  ['2099-05-23', 'Nemuno žiedas'],
  ['2099-06-13', 'Porsche Ring'],
  ['2099-07-11', 'Nemuno žiedas'],
  ['2099-08-08', 'Porsche Ring'],
  ['2099-09-05', 'Biķernieku trase'],
];

async function fillNewEvent(title, type, date) {
  fireEvent.press(await screen.findByLabelText('New event'));
  await fillField('Title (English)', title);
  await pressRole('radio', type);
  await selectOption('Track', 'Biķernieku trase');
  await pickDateOrTime('Start, Date', date);
  await pressRole('checkbox', '1000cc');
  await pressRole('checkbox', '600cc');
  await fillField('Entry price', '90');
}

async function submitEvent() {
  await pressButton(/^Submit/);
  await expectText('Contributor Hub');
}

test('6 rounds and 20 weekly trainings take 7 submissions and at most 100 taps', async () => {
  const { member } = await publishManagedOrganizer();
  await launchSynchronized({ session: member });
  // Typing in a field or in the date picker counts as one tap.
  const tapSpies = [jest.spyOn(fireEvent, 'press'), jest.spyOn(fireEvent, 'changeText')];

  await openSetting('Contributor Hub');
  await fillNewEvent('Round 1', 'Race', '2099-05-02');
  await pickDateOrTime('End, Date', '2099-05-03');
  await submitEvent();
  for (const [index, [date, trackName]] of ROUNDS.entries()) {
    await pressButton(`More actions: Round ${index + 1}`);
    await pressButton('Duplicate to a new date');
    await fillField('Title (English)', `Round ${index + 2}`);
    await selectOption('Track', trackName);
    await pickDateOrTime('Start, Date', date);
    await submitEvent();
  }
  await fillNewEvent('Evening session', 'Training day', '2099-05-06');
  await pickDateOrTime('Start, Time', '17:00');
  await pickDateOrTime('End, Time', '21:00');
  await pressButton('Weekly until…');
  await fillField('YYYY-MM-DD', '2099-09-16');
  await pressButton('Done');
  await submitEvent();

  const items = await listReviewItems();
  for (const item of items) await seeder.approveSubmission(item);
  expect([items.length, (await seeder.listItems(null, '/events')).length]).toEqual([7, 26]);
  expect(tapSpies.flatMap(spy => spy.mock.calls).length).toBeLessThanOrEqual(100);
});
