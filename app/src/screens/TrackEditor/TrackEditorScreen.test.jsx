import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectResponse,
  expectText,
  expectValue,
  fillField,
  pressAndConfirm,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

let track;

beforeEach(async () => {
  track = seeder.getTrack('Biķernieku trase');
  await launchApp({ session: seeder.moderator });
  await pressButton('Tracks');
  await pressButton(track.name);
  await pressButton('Edit track');
});

test('a moderator edits the track', async () => {
  await fillField('Lap length in metres', '3,700');
  await pressButton('Save');
  await expectText('3,700 m');
});

test("another moderator's change is reported, and kept by the second Save", async () => {
  const website = 'https://ring.example/';
  await fillField('Lap length in metres', '3700');
  await seeder.callApi(seeder.moderator, `PUT /tracks/${track.id}`, { ...track, website });
  await pressButton('Save');
  await expectText(/^Someone else changed this first/);
  await pressButton('Save');
  await expectResponse(null, `GET /tracks/${track.id}`, { website, lengthM: 3700 });
});

test('a pasted pair fills both coordinates', async () => {
  await fillField('Latitude', '55.07885, 22.5842');
  await expectValue('Latitude', '55.07885');
  await expectValue('Longitude', '22.5842');
});

test('a typed pair is not split before its last digit', async () => {
  await fillField('Latitude', '');
  for (const character of '55.07885, 22.5842') {
    await fillField('Latitude', screen.getByLabelText('Latitude').props.value + character);
  }
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  await expectValue('Longitude', '22.5842');
});

test('swapped coordinates get a warning', async () => {
  await fillField('Latitude', `${track.lng}, ${track.lat}`);
  await expectText(/^This point is outside the map/);
});

test('a moderator deletes an unused track', async () => {
  await pressAndConfirm('Delete');
  await waitFor(() =>
    expect(seeder.callApi(null, `GET /tracks/${track.id}`)).rejects.toThrow('404'),
  );
});
