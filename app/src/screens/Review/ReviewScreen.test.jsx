import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectResponse,
  expectText,
  expectTexts,
  fillField,
  openSetting,
  openTab,
  PNG_FILE,
  pressAndConfirm,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, launchSynchronized, network, platform, seeder } from '../../../test/fixture.js';

async function openReview(name) {
  await launchApp({ session: seeder.moderator });
  await openSetting('Review Queue');
  await pressButton(name);
}

test('an edit shows the old and new value of only the changed fields', async () => {
  const event = await seeder.publishEvent(buildSchedule('2099-06-12'));
  await seeder.submitEventEdit(seeder.moderator, event, {
    priceAmount: 70,
    trackId: seeder.getTrack('Porsche Ring').id,
  });
  await openReview(/^Edit: /);
  await expectTexts(/^(Was|Now):/, [
    'Was: Fri 12 Jun 2099, 10:00–18:00\nBiķernieku trase',
    'Now: Fri 12 Jun 2099, 10:00–18:00\nPorsche Ring',
    'Was: (none)',
    'Now: €70',
  ]);
});

test('a long text marks its changed word', async () => {
  const text = 'The paddock opens on Friday evening, and technical inspection starts at eight.';
  const event = await seeder.publishEvent({ info: { en: text } });
  await seeder.submitEventEdit(seeder.moderator, event, {
    info: { en: text.replace('eight', 'seven') },
  });
  await openReview(/^Edit: /);
  await expectTexts(/^(eight|seven)$/, ['eight', 'seven']);
});

describe('a series', () => {
  beforeEach(async () => {
    await seeder.publishEvent({ title: { en: 'Open day' }, ...buildSchedule('2099-06-09') });
    await seeder.submitEvent(seeder.moderator, {
      ...buildSchedule('2099-06-02'),
      additionalDates: ['2099-06-09'],
    });
    await openReview(/^Round 1/);
  });

  test('lists its dates', () => expectText('Tue 2 Jun 2099 · Tue 9 Jun 2099'));

  test('warns of another event at its track on one of them', () =>
    expectText('Open day · 9 Jun 2099 · Biķernieku trase · Daugava Moto Club'));
});

describe("a member's pending edit", () => {
  let event;
  let member;

  beforeEach(async () => {
    event = await seeder.publishEvent();
    member = await seeder.signInContributor({ organizerId: event.organizerId });
    await seeder.submitEventEdit(member, event, { priceAmount: 70 });
  });

  test('shows the role and membership of its author', async () => {
    await openReview(/^Round 1/);
    await expectText('Contributor · Manages Daugava Moto Club');
  });

  test('cannot be approved after another change to the same field', async () => {
    await seeder.editEvent(event, { priceAmount: 80 });
    await openReview(/^Round 1/);
    await expectText('Conflict: Entry price');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

test('a photo opens at full size with the session token', async () => {
  await seeder.submitMedia(seeder.moderator, {
    eventId: (await seeder.publishEvent()).id,
    kind: 'photo',
    file: PNG_FILE,
  });
  await openReview(/^Photo/);
  await pressButton('Open full size: Image');
  expect(screen.getByLabelText('Image')).toHaveProp('headers', {
    Authorization: `Bearer ${seeder.moderator.token}`,
  });
});

test('Approve opens the next item', async () => {
  for (const en of ['Round 1', 'Round 2'])
    await seeder.submitEvent(seeder.moderator, { title: { en } });
  await openReview(/^Round 1/);
  await pressButton('Approve');
  await expectTexts(/^(Round|Approve$)/, ['Round 2', 'Round 2', 'Approve']);
});

test('an organizer edit shows both logos, the pending one with the session token', async () => {
  const { moderator } = seeder;
  const organizer = await seeder.publishOrganizer();
  const publishedPath = await seeder.uploadLogo(moderator, organizer, PNG_FILE);
  await seeder.editOrganizer(organizer, { logoPath: publishedPath });
  const logoPath = await seeder.uploadLogo(moderator, organizer, PNG_FILE);
  await seeder.callApi(moderator, `PUT /organizers/${organizer.id}`, { ...organizer, logoPath });
  await openReview(organizer.name);

  const buttons = await screen.findAllByLabelText(/^Open full size/);
  expect(buttons.map(button => button.find(node => node.props.uri).props)).toMatchObject([
    { uri: platform.apiUrl + publishedPath },
    { uri: platform.apiUrl + logoPath, headers: { Authorization: `Bearer ${moderator.token}` } },
  ]);
});

test('Approve is not offered while a named organizer cannot be loaded', async () => {
  await launchSynchronized({ session: seeder.moderator });
  const applicant = await seeder.signIn();
  await seeder.callApi(applicant, 'POST /applications', {
    kind: 'organizer',
    organizerId: (await seeder.publishOrganizer()).id,
    reason: 'I run this club',
  });
  network.replaceResponses(/^GET \/catalog/, { status: 500 });

  await openReview('Application');

  await expectText('Try again');
  expect(screen.queryByText('Approve')).toBeNull();
});

describe('a new event', () => {
  let contributor;
  let submission;

  beforeEach(async () => {
    contributor = await seeder.signInContributor();
    submission = await seeder.submitEvent(contributor);
    await openReview(contributor.user.email);
  });

  test('is on Home after Approve', async () => {
    await pressButton('Approve');
    await expectText('Nothing to review');
    await pressButton('Back');
    await openTab('Home');
    await expectText('Round 1');
  });

  test("says that its author doesn't manage the organizer", () =>
    expectText("Contributor · Doesn't manage Daugava Moto Club"));

  test('lets the moderator suspend its author', async () => {
    await pressButton(/^More actions/);
    await pressAndConfirm('Suspend');
    await expectResponse(contributor, 'GET /me', { isSuspended: true });
  });

  test('is rejected only with a reason', async () => {
    await pressButton('Reject');
    await expectText('This is required');
    await fillField('Reason for rejecting', 'Wrong date');
    await pressButton('Reject');
    await expectText('Nothing to review');
    expect((await seeder.listItems(contributor, '/me/submissions'))[0]).toMatchObject({
      status: 'rejected',
      reviewNote: 'Wrong date',
    });
  });

  test('cannot be approved after its author withdrew it', async () => {
    await seeder.callApi(contributor, `DELETE /submissions/${submission.id}`);
    await pressButton('Approve');
    await expectText(/already decided, replaced or withdrawn/);
  });
});
