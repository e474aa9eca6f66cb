import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { network, platform, seeder } from './fixture.js';

export const PNG_FILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

const ignoresPresses = ({ props, parent }) =>
  StyleSheet.flatten(props.style)?.pointerEvents === 'none' ||
  (parent !== null && ignoresPresses(parent));

/** Presses the last match, which is the one in an open dialog, once its footer is not locked. */
export async function pressRole(role, name) {
  const getLastMatch = () => screen.getAllByRole(role, { name }).at(-1);
  await waitFor(() => expect(ignoresPresses(getLastMatch())).toBe(false));
  // A response can replace the element during the wait, so it is queried again.
  fireEvent.press(getLastMatch());
}

export const pressButton = name => pressRole('button', name);

export const openTab = name => pressRole('tab', name);

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectNoText = text =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

const readText = node => (typeof node === 'string' ? node : node.children.map(readText).join(''));

/** Lists the visible texts that match `pattern`, in screen order. */
export const listTexts = pattern => screen.queryAllByText(pattern).map(readText);

export const expectTexts = (pattern, expectedTexts) =>
  waitFor(() => expect(listTexts(pattern)).toEqual(expectedTexts));

export const expectValue = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

export const expectLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

export const expectRequest = pattern =>
  waitFor(() => expect(network.requests).toContainEqual(expect.stringMatching(pattern)));

/** Waits until the response to `route` ("GET /me") matches `expectedBody`. */
export const expectResponse = (session, route, expectedBody) =>
  waitFor(async () => expect(await seeder.callApi(session, route)).toMatchObject(expectedBody));

export const listCalendarEntries = () => [...platform.calendar.entries.values()];

export const listReviewItems = () => seeder.listItems(seeder.moderator, '/review');

export const listCalls = adapterName =>
  platform.calls.filter(({ adapter }) => adapter === adapterName).map(({ detail }) => detail);

export const listReminders = () =>
  [...platform.notifications.scheduled.values()].sort((a, b) => a.timestamp - b.timestamp);

export const expectReminderCount = expectedCount =>
  waitFor(() => expect(listReminders()).toHaveLength(expectedCount));

export async function openSetting(name) {
  await openTab(/^Settings/);
  await pressButton(name);
}

/** Presses a button, and then the one with the same name in the confirmation. */
export async function pressAndConfirm(name) {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton(name);
}

export async function signOut() {
  await openTab('Settings');
  await pressAndConfirm('Sign out');
  await expectText('Sign in');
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
  await pressButton(/^Submit/);
  await expectText(/^Sent for review/);
  const items = await listReviewItems();
  expect(items).toHaveLength(1);
  return items[0];
}
