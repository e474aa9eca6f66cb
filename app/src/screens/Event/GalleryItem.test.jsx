import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  expectTexts,
  listCalls,
  PNG_FILE,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import { launchApp, platform, seeder, synchronizeApp } from '../../../test/fixture.js';

const PHOTO = { kind: 'photo', file: PNG_FILE };

async function openWithMedia(mediaFields, session) {
  const event = await seeder.publishEvent();
  const uris = [];
  for (const fields of mediaFields) {
    const { payload } = await seeder.publishMedia({ eventId: event.id, ...fields });
    uris.push(platform.apiUrl + payload.path);
  }
  await launchApp({ link: `events/${event.id}`, session });
  return uris;
}

test('a thumbnail opens the full image in a zoomable view', async () => {
  const [uri] = await openWithMedia([PHOTO]);
  await pressButton('Photo 1');
  expect(
    within(screen.UNSAFE_getByType(ReactNativeZoomableView)).getByLabelText('Image 1'),
  ).toHaveProp('uri', uri);
});

test('an image that fails to load has a message with a retry', async () => {
  await openWithMedia([PHOTO]);
  await pressButton('Photo 1');
  fireEvent(screen.getByLabelText('Image 1'), 'error');
  await expectText("Couldn't load this image");
  await pressButton('Try again');
  await expectLabel('Image 1');
});

test('the third thumbnail opens its own image after the first was removed elsewhere', async () => {
  const uris = await openWithMedia([PHOTO, PHOTO, PHOTO, PHOTO]);
  await expectLabel('Photo 4');
  const submissions = await seeder.listItems(seeder.moderator, '/me/submissions');
  await seeder.callApi(
    seeder.moderator,
    `DELETE /media/${submissions.findLast(({ kind }) => kind === 'media').targetId}`,
  );

  await pressButton('Photo 3');
  await synchronizeApp();

  expect(screen.getByLabelText(/^Image \d/)).toHaveProp('uri', uris[2]);
});

test('result links are named by their captions', async () => {
  await openWithMedia(
    [1, 2].map(number => ({
      kind: 'result',
      url: `timing.example/${number}`,
      caption: `Race ${number}`,
    })),
  );
  await expectTexts(/^Race \d/, ['Race 1', 'Race 2']);
});

describe('a video file', () => {
  beforeEach(() => openWithMedia([{ kind: 'video', url: 'video.example/lap.mp4?v=2' }]));

  test('plays in the app', async () => {
    expect(await screen.findByLabelText('Video')).toHaveProp(
      'uri',
      'https://video.example/lap.mp4?v=2',
    );
  });

  test('has no player under the next screen', async () => {
    await expectLabel('Video');
    await pressButton('Daugava Moto Club');
    expect(screen.queryByLabelText('Video', { includeHiddenElements: true })).toBeNull();
  });
});

test('a video page opens in another app', async () => {
  await openWithMedia([{ kind: 'video', url: 'video.example/watch' }]);
  await pressRole('link', 'Watch video');
  expect(listCalls('links')).toEqual(['https://video.example/watch']);
});

test('a moderator removes published media', async () => {
  await openWithMedia([{ kind: 'livestream', url: 'live.example' }], seeder.moderator);
  await pressButton('Remove media');
  await pressButton('Remove');
  await expectNoText('Watch live');
});
