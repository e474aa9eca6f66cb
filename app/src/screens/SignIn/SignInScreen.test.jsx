import { screen, waitFor } from '@testing-library/react-native';
import {
  completeSignIn,
  expectNoText,
  expectText,
  fillField,
  openSetting,
  openTab,
  pressButton,
  requestSignInCode,
} from '../../../test/actions.js';
import { launchApp, network, platform, seeder } from '../../../test/fixture.js';

const EMAIL = 'rider@example.test';

beforeEach(async () => {
  await launchApp();
  await openSetting('Sign in');
});

test('accepts the email address and code as people type and paste them', async () => {
  const code = await requestSignInCode(' Rider@Example.test ');
  await fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await expectText(EMAIL);
});

test('the session survives a restart', async () => {
  await completeSignIn(EMAIL);
  await launchApp();
  await openTab('Settings');
  await expectText(EMAIL);
});

test('asks for the notification permission and registers for push', async () => {
  await completeSignIn();
  await waitFor(() => expect(platform.pushGateway.isRegistered).toBe(true));
});

test('shows an invalid email address at the field', async () => {
  await fillField('Email', 'rider@');
  await pressButton('Send code');
  await expectText(/^Enter an email address/);
});

async function enterWrongCode(code) {
  await fillField('Code', '');
  await expectNoText(/^That code is wrong/);
  await fillField('Code', code === '000000' ? '000001' : '000000');
  await expectText(/^Th(at|is) code (is|has)/);
}

test('shows a wrong code at the field', async () => {
  await enterWrongCode(await requestSignInCode(EMAIL));
  await expectText(/^That code is wrong/);
});

test('after five wrong codes it says to request a new one', async () => {
  const code = await requestSignInCode(EMAIL);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterWrongCode(code);
  await expectText(/Request a new code/);
});

test('after five requests it says when to try again', async () => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1)
    await seeder.callApi(null, 'POST /auth/code', { email: EMAIL });
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  await expectText('Too many attempts. Try again in an hour.');
});

test('a requested code can be entered after leaving the screen', async () => {
  const code = await requestSignInCode(EMAIL);
  await pressButton('Back');
  await pressButton('Sign in');
  await fillField('Code', code);
  await expectText('Sign out');
});

test('signs in with a resent code', async () => {
  await requestSignInCode(EMAIL);
  await pressButton('Send a new code');
  await expectText('New code sent');
  await fillField('Code', await seeder.readSignInCode(EMAIL));
  await expectText('Sign out');
});

test('keeps the email address when the server is unreachable', async () => {
  network.disconnect(/POST/);
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  await expectText("Couldn't sign in, try again");
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
