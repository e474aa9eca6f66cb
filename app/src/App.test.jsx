import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, listCalls, PNG_FILE, pressButton } from '../test/actions.js';
import { launchApp, network, platform, seeder, synchronizeApp } from '../test/fixture.js';

describe('deep links', () => {
  test('open an event from a cold start, with Home beneath it', async () => {
    const { id } = await seeder.publishEvent();
    await launchApp({ link: `share/events/${id}` });
    await expectText('Names stay private');
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('open an organizer while the app is running', async () => {
    const { id } = await seeder.publishOrganizer();
    await launchApp();
    await expectText('No upcoming events');
    await act(() =>
      platform.links.receiveUrl(`https://amberlap.example/share/organizers/${id}?fbclid=1`),
    );
    await expectText('Daugava Moto Club');
  });

  test('with an unknown id show "Not found" and a way back', async () => {
    await launchApp({ link: 'events/1234' });
    await expectText('Not found');
    await pressButton('Go back');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

test('hides the launch screen before any response arrives', async () => {
  network.holdResponses(/./);
  await launchApp();
  await waitFor(() => expect(listCalls('splashScreen')).toEqual(['hide']));
});

test('the retry does not reopen a launch link whose screen failed to render', async () => {
  const event = await seeder.publishEvent();
  await seeder.publishMedia({ eventId: event.id, kind: 'photo', file: PNG_FILE });
  console.error.mockImplementation(() => {});
  platform.Image = () => {
    throw new Error('Image failed to render');
  };
  await launchApp({ link: `events/${event.id}` });
  await expectText('Something went wrong');
  console.error.mockClear();

  await pressButton('Try again');
  await synchronizeApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a rendering error shows a retry that restores the app', async () => {
  console.error.mockImplementation(() => {});
  platform.WebView = () => {
    throw new Error('WebView failed to render');
  };
  await launchApp();
  await pressButton('Tracks');
  await pressButton('Biķernieku trase');
  await expectText('Something went wrong');
  console.error.mockClear();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
