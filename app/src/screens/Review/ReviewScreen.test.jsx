import { screen } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  listTexts,
  openSetting,
  openTab,
  PNG_FILE,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, network, platform, seeder, synchronizeApp } from '../../../test/fixture.js';

async function openReview(name) {
  await launchApp({ session: seeder.moderator });
  await openSetting('Review Queue');
  await pressButton(name);
}

test('an edit shows the old and new value of only the changed fields', async () => {
  const event = await seeder.publishEvent();
  await seeder.callApi(seeder.moderator, `PUT /events/${event.id}`, {
    ...event,
    priceAmount: 70,
    trackId: seeder.getTrack('Porsche Ring').id,
  });
  await openReview(/^Event edit/);
  await expectText('Approve');
  expect(listTexts(/^(Was|Now):/)).toEqual([
    'Was: Biķernieku trase',
    'Now: Porsche Ring',
    'Was: (none)',
    'Now: €70',
  ]);
});

test('an organizer edit shows both logos, the pending one with the session token', async () => {
  const { moderator } = seeder;
  const organizer = await seeder.publishOrganizer();
  const publishedPath = await seeder.uploadLogo(moderator, organizer, PNG_FILE);
  await seeder.editOrganizer(organizer, { logoPath: publishedPath });
  const logoPath = await seeder.uploadLogo(moderator, organizer, PNG_FILE);
  await seeder.callApi(moderator, `PUT /organizers/${organizer.id}`, { ...organizer, logoPath });
  await openReview(organizer.name);

  expect(await screen.findByLabelText('Published logo')).toHaveProp(
    'uri',
    platform.apiUrl + publishedPath,
  );
  expect(screen.getByLabelText('New logo').props).toMatchObject({
    uri: platform.apiUrl + logoPath,
    headers: { Authorization: `Bearer ${moderator.token}` },
  });
});

test('Approve is not offered while a named organizer cannot be loaded', async () => {
  await launchApp({ session: seeder.moderator });
  await openSetting('Contributor Hub');
  await pressButton('New event');
  await expectText('Save draft');
  await synchronizeApp();
  const applicant = await seeder.signIn();
  await seeder.callApi(applicant, 'POST /applications', {
    kind: 'organizer',
    organizerId: (await seeder.publishOrganizer()).id,
    reason: 'I run this club',
  });
  network.replaceResponses(/^GET \/organizers/, { status: 500 });

  await openReview(applicant.user.email);

  await expectText('Try again');
  expect(screen.queryByText('Approve')).toBeNull();
});

test('a cancellation shows its reason', async () => {
  const { id } = await seeder.publishEvent();
  await seeder.callApi(seeder.moderator, `POST /events/${id}/cancellation`, {
    reason: 'Flooded paddock',
  });
  await openReview(/^Cancellation/);
  await expectText('Flooded paddock');
});

test('media shows its full link', async () => {
  await seeder.submitMedia(seeder.moderator, {
    eventId: (await seeder.publishEvent()).id,
    kind: 'video',
    url: 'video.example/lap',
  });
  await openReview(/^Video/);
  await expectText('https://video.example/lap');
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
