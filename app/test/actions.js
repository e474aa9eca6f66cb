import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { platform, seeder } from './fixture.js';

export const PNG_FILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Presses the last match, which is the one in a dialog if a dialog is open. */
export async function pressRole(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export const pressButton = name => pressRole('button', name);

export const openTab = name => pressRole('tab', name);

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectNoText = text =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

/** Lists the visible texts that match `pattern`, in screen order. */
export const listTexts = pattern =>
  screen.queryAllByText(pattern).map(element => element.children.join(''));

export const listCalls = adapterName =>
  platform.calls.filter(({ adapter }) => adapter === adapterName).map(({ detail }) => detail);

export const listReminders = () =>
  [...platform.notifications.scheduled.values()].sort((a, b) => a.timestamp - b.timestamp);

export const expectReminderCount = expectedCount =>
  waitFor(() => expect(listReminders()).toHaveLength(expectedCount));

export async function openSetting(name) {
  await openTab('Settings');
  await pressButton(name);
}

export async function selectOption(fieldLabel, optionName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressRole('radio', optionName);
}

/** `value` is a date or a time string. */
export async function pickDateOrTime(fieldLabel, value) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await fillField(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressButton('Done');
}

export function setPickedImage(bytes = PNG_FILE) {
  platform.imagePicker.result = {
    status: 'picked',
    uri: 'file:///image.png',
    formPart: new Blob([bytes]),
  };
}

/** Requests a code on the open Sign In screen, and returns it. */
export async function requestSignInCode(email) {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  return seeder.readSignInCode(email.trim().toLowerCase());
}

export async function completeSignIn(email = 'rider@example.test') {
  await fillField('Code', await requestSignInCode(email));
  await expectNoText('Sign In');
}

/** Presses Submit, and returns the submission as the moderator receives it. */
export async function submitForReview() {
  await pressButton('Submit');
  await expectText('Sent for review');
  const items = await seeder.listItems(seeder.moderator, '/review');
  expect(items).toHaveLength(1);
  return items[0];
}
