import { screen } from '@testing-library/react-native';
import { buildRelativeSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  fillField,
  openSetting,
  pressButton,
  pressRole,
  selectOption,
  setPickedImage,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, network, seeder } from '../../../test/fixture.js';

let event;

beforeEach(async () => {
  event = await seeder.publishEvent(buildRelativeSchedule(-3));
  await launchApp({ session: await seeder.signInContributor() });
  await openSetting('Contributor Hub');
  await pressButton('Add media');
  await selectOption('Event', /^Round 1/);
});

async function chooseImage(bytes) {
  setPickedImage(bytes);
  await pressButton('Choose image');
  await screen.findByLabelText('Image');
}

test.each([
  ['Photo', 'photo'],
  ['Results', 'result'],
])('%s takes an image', async (kindName, kind) => {
  await pressRole('radio', kindName);
  await chooseImage();
  expect((await submitForReview()).payload).toMatchObject({
    eventId: event.id,
    kind,
    path: expect.stringMatching(/^\/files\//),
  });
});

test.each([
  ['Results', 'result'],
  ['Video', 'video'],
  ['Livestream', 'livestream'],
])('%s takes a link', async (kindName, kind) => {
  await pressRole('radio', kindName);
  await fillField('Link', 'media.example/1');
  expect((await submitForReview()).payload).toMatchObject({
    kind,
    url: 'https://media.example/1',
    path: null,
  });
});

test('a photo needs an image', async () => {
  await pressButton('Submit');
  await expectText('This is required');
});

test('shows progress during the upload', async () => {
  await chooseImage();
  network.holdResponses(/^POST/);
  await pressButton('Submit');
  expect(await screen.findByRole('progressbar', { name: 'Uploading: 100%' })).toBeOnTheScreen();
});

test('a refused file is explained, and the form keeps its input', async () => {
  await chooseImage(Buffer.from('not an image'));
  await pressButton('Submit');
  await expectText(/^This image can't be read/);
  expect(screen.getByLabelText(/^Event: Round 1/)).toBeOnTheScreen();
});

test('a failed upload can be retried at once', async () => {
  await chooseImage();
  network.disconnect(/^POST/);
  await pressButton('Submit');
  await expectText("Couldn't save, try again");
  network.restore();
  expect((await submitForReview()).kind).toBe('media');
});

test('a retry after a lost response leaves one submission', async () => {
  await chooseImage();
  network.loseResponses(/^POST/);
  await pressButton('Submit');
  await expectText("Couldn't save, try again");
  network.restore();
  await fillField('Caption', 'Turn 1');
  expect((await submitForReview()).payload.caption).toBe('Turn 1');
});
