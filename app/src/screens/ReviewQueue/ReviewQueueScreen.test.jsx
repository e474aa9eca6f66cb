import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  fillField,
  openSetting,
  pressButton,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

beforeEach(async () => {
  await launchApp({ session: seeder.moderator });
  await openSetting('Review Queue');
});

test('a moderator adds an organizer to the queue', async () => {
  await pressButton('Add organizer');
  await fillField('Name', 'Zemgale Riders');
  await pressButton('Preview');
  await submitForReview();
  await expectText('Organizer page');
});

test('a moderator adds a track, with numbers as people type them', async () => {
  await pressButton('Add track');
  await selectOption('Country', 'Poland');
  const fields = {
    Name: 'Tor Łódź',
    Town: 'Stryków',
    Latitude: '51,87',
    Longitude: ' 19.53 ',
    'Lap length in metres': '1 477',
  };
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressButton('Save');
  await expectText('Saved');
  expect(await seeder.listItems(null, '/tracks')).toContainEqual(
    expect.objectContaining({
      name: 'Tor Łódź',
      lat: 51.87,
      lng: 19.53,
      lengthM: 1477,
      timeZone: 'Europe/Warsaw',
    }),
  );
});

test('the Settings tab and row have the number of waiting submissions', async () => {
  await seeder.submitEvent(seeder.moderator);
  await pressButton('Back');
  await expectLabel('Settings, 1 waiting for review');
  await expectText('1 waiting for review');
});

test('Add organizer starts empty while another organizer is pending', async () => {
  await seeder.callApi(seeder.moderator, 'POST /organizers', { name: 'Zemgale Riders' });
  await launchApp();
  await openSetting('Review Queue');
  await pressButton('Add organizer');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
