import { screen } from '@testing-library/react-native';
import {
  completeSignIn,
  expectResponse,
  listTexts,
  openTab,
  pressButton,
  pressRole,
  signOut,
} from '../../test/actions.js';
import { launchSynchronized, network, seeder } from '../../test/fixture.js';

const FOLLOW_LABEL = 'Follow: Žaibo Trasa';

let organizerId;
let session;

beforeEach(async () => {
  organizerId = (await seeder.publishOrganizer({ name: 'Žaibo Trasa' })).id;
  await seeder.publishEvent({ organizerId, title: { en: 'Round of Žaibo' } });
  await seeder.publishEvent({ title: { en: 'Round of Daugava' } });
  session = await seeder.signIn();
});

const openPage = options => launchSynchronized({ link: `organizers/${organizerId}`, ...options });
const pressFollow = () => pressRole('checkbox', FOLLOW_LABEL);
const expectFollowedIds = followedOrganizerIds =>
  expectResponse(session, 'GET /me', { followedOrganizerIds });

test('a tap shows its effect before the response', async () => {
  await openPage({ session });
  network.hangRequests(/./);
  await pressFollow();
  expect(screen.getByLabelText(FOLLOW_LABEL)).toBeChecked();
});

test('a second tap unfollows', async () => {
  await openPage({ session });
  await pressFollow();
  await expectFollowedIds([organizerId]);
  await pressFollow();
  await expectFollowedIds([]);
});

test('a guest signs in and then follows', async () => {
  await openPage();
  await pressFollow();
  await completeSignIn(session.user.email);
  await expectFollowedIds([organizerId]);
});

test('the first Follow leads to the choice of notifications', async () => {
  await openPage({ session });
  await pressFollow();
  await pressButton('Settings');
  await pressRole('radio', 'My events and organizers');
  await expectResponse(session, 'GET /me', { notificationScope: 'followed' });
});

test('following in the directory does not move the row', async () => {
  await launchSynchronized({ session });
  await pressButton('Organizers');
  await pressFollow();
  expect(listTexts(/Trasa|Club/)).toEqual(['Daugava Moto Club', 'Žaibo Trasa']);
});

describe('with a followed organizer', () => {
  beforeEach(async () => {
    await seeder.followOrganizer(session, organizerId);
    await launchSynchronized({ session });
  });

  test('the directory lists it first', async () => {
    await pressButton('Organizers');
    expect(listTexts(/Trasa|Club/)).toEqual(['Žaibo Trasa', 'Daugava Moto Club']);
  });

  test('the Following chip lists only its events', async () => {
    await pressRole('checkbox', 'Following');
    expect(listTexts(/^Round/)).toEqual(['Round of Žaibo']);
  });

  test('sign-out ends the Following filter', async () => {
    await pressRole('checkbox', 'Following');
    await signOut();
    await openTab('Home');
    expect(listTexts(/^Round/)).toHaveLength(2);
  });
});
