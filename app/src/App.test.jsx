import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import {
  expectText,
  listCalls,
  openSetting,
  openTab,
  PNG_FILE,
  pressButton,
  pressRole,
} from '../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  network,
  platform,
  seeder,
  synchronizeApp,
} from '../test/fixture.js';
import { renderApp } from '../test/renderApp.jsx';
import { App } from './App.jsx';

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

  test('open once when Android recreates the activity', async () => {
    platform.links.initialUrl = `amberlap://events/${(await seeder.publishEvent()).id}`;
    const runtime = await renderApp(platform);
    await expectText('Names stay private');

    screen.unmount();
    render(<App runtime={runtime} />);
    await act(() => runtime.synchronizeDevice());

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('open an event that was published after the last synchronization', async () => {
    await launchSynchronized();
    const { id } = await seeder.publishEvent();
    await act(() => platform.links.receiveUrl(`amberlap://events/${id}`));
    await expectText('Names stay private');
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

describe('a screen reader', () => {
  beforeEach(async () => {
    await seeder.publishEvent();
    await launchApp({ session: await seeder.signIn() });
  });

  test('announces a toast', async () => {
    await pressRole('checkbox', 'Attend: Round 1');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Added to My Events',
    );
  });

  test('announces a field error with its label', async () => {
    await openSetting('Profile');
    await pressButton('Save');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Display name · This is required',
      ),
    );
  });

  test('gets the name of a switch through the prop that the native view reads', async () => {
    await openTab('Settings');
    expect(screen.getByLabelText('Reminders')).toHaveProp('accessibilityLabel', 'Reminders');
  });
});

test("a dialog's height limit is in points, because iOS resolves a percentage against the dialog", async () => {
  await launchApp({ session: await seeder.signIn() });
  await openSetting('Delete account');
  expect(await screen.findByTestId('modal-surface')).toHaveStyle({
    maxHeight: Dimensions.get('window').height * 0.8,
  });
});
