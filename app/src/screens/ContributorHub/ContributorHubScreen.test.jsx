import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectLabel,
  expectNoText,
  expectResponse,
  expectText,
  expectTexts,
  expectValue,
  fillField,
  openSetting,
  pickDateOrTime,
  PNG_FILE,
  pressAndConfirm,
  pressButton,
  submitForReview,
} from '../../../test/actions.js';
import { launchSynchronized, network, seeder, synchronizeApp } from '../../../test/fixture.js';

let contributor;

beforeEach(async () => {
  contributor = await seeder.signInContributor();
});

async function openHub() {
  await launchSynchronized({ session: contributor });
  await openSetting('Contributor Hub');
}

const submitEvent = (title, fields) =>
  seeder.submitEvent(contributor, { title: { en: title }, ...fields });

async function saveDraft() {
  await pressButton('Save draft');
  await expectText('Contributor Hub');
}

test('rows are grouped by what they need', async () => {
  await seeder.approveSubmission(await submitEvent('Round 4'));
  await seeder.rejectSubmission(await submitEvent('Round 1'));
  await submitEvent('Round 3');
  await submitEvent('Round 2', { isDraft: true });
  await openHub();
  await expectTexts(/^(Round|Needs|Drafts|Waiting|Published)/, [
    ...['Needs your attention', 'Round 1', 'Drafts', 'Round 2'],
    ...['Waiting for review', 'Round 3', 'Published', 'Round 4'],
  ]);
});

test("a row has its event's date and track", async () => {
  await submitEvent('Round 1', buildSchedule('2099-06-12'));
  await openHub();
  await expectText('Biķernieku trase · 12 Jun 2099');
});

test('a pending edit that conflicts needs attention', async () => {
  const event = await seeder.publishEvent({}, contributor);
  await seeder.submitEventEdit(contributor, event, { priceAmount: 70 });
  await seeder.editEvent(event, { priceAmount: 80 });
  await openHub();
  await expectTexts(/^(Needs|Edit|Conflict)/, [
    'Needs your attention',
    'Edit: entry price',
    'Conflict',
  ]);
});

test('a pending submission can be withdrawn', async () => {
  await submitEvent('Round 1');
  await openHub();
  await pressButton('More actions: Round 1');
  await pressAndConfirm('Withdraw');
  await expectNoText('Round 1');
});

test.each([
  ['pending', {}],
  ['draft', { isDraft: true }],
])('a %s event is duplicated as another event', async (description, fields) => {
  await submitEvent('Round 1', fields);
  await openHub();
  await pressButton('More actions: Round 1');
  await pressButton('Duplicate to a new date');
  await pickDateOrTime('Start, Date', '2099-06-06');
  await pressButton('Submit');
  await expectTexts(/^Round/, ['Round 1', 'Round 1']);
});

test('removed media says so, with its caption', async () => {
  const fields = {
    eventId: (await seeder.publishEvent()).id,
    kind: 'photo',
    file: PNG_FILE,
    caption: 'Turn 1',
  };
  const { targetId } = await seeder.approveSubmission(
    await seeder.submitMedia(contributor, fields),
  );
  await seeder.callApi(seeder.moderator, `DELETE /media/${targetId}`);
  await openHub();
  await expectLabel(/Photo, Removed, .*Turn 1/);
});

describe('a rejected event that is corrected and saved as a draft', () => {
  let targetId;

  beforeEach(async () => {
    ({ targetId } = await seeder.rejectSubmission(await submitEvent('Round 1'), 'Wrong title'));
    await openHub();
    await pressButton('Wrong title');
    await fillField('Title (English)', 'Round 2');
    await saveDraft();
  });

  test('has one row, with the correction and the reason', () =>
    expectTexts(/^(Round|Wrong)/, ['Round 2', 'Wrong title']));

  test('is submitted with the correction, under the same id', async () => {
    await pressButton('Wrong title');
    expect(await submitForReview()).toMatchObject({ targetId, subject: { en: 'Round 2' } });
  });
});

describe('a draft', () => {
  beforeEach(async () => {
    await openHub();
    await pressButton('New event');
    await fillField('Title (English)', 'Round 1');
  });

  async function saveAndReopen() {
    await saveDraft();
    await pressButton(/^Round/);
  }

  test('keeps its times without a date', async () => {
    await pickDateOrTime('Start, Time', '10:30');
    await pickDateOrTime('End, Time', '16:15');
    await saveAndReopen();
    await expectTexts(/^\d\d:\d\d$/, ['10:30', '16:15']);
  });

  test('keeps text that is not valid yet', async () => {
    await fillField('Entry price', 'about 90?');
    await saveAndReopen();
    await expectValue('Entry price', 'about 90?');
  });

  test('needs a title', async () => {
    await fillField('Title (English)', '');
    await pressButton('Save draft');
    await expectText('This is required');
  });

  test('reopens with its newest text on a slow network', async () => {
    await saveAndReopen();
    network.hangRequests(/^GET/);
    await fillField('Title (English)', 'Round 2');
    await saveAndReopen();
    await expectValue('Title (English)', 'Round 2');
  });

  test('is saved once when the response is lost and it is saved again', async () => {
    network.loseResponses(/^POST/);
    await pressButton('Save draft');
    await expectText("Couldn't save, try again");
    network.restore();
    await synchronizeApp();
    await saveDraft();
    await expectResponse(contributor, 'GET /me/submissions', {
      items: [{ status: 'draft' }, { kind: 'application' }],
    });
  });
});

describe('a draft of an event that has since been approved', () => {
  beforeEach(async () => {
    const submission = await submitEvent('Round 1');
    await submitEvent('Round 2', { targetId: submission.targetId, isDraft: true });
    await seeder.approveSubmission(submission);
    await openHub();
    await pressButton(/^Round 2/);
  });

  test('says that it edits that event', () =>
    expectText(/^This event has been published, so this form edits it/));

  test('is submitted as an edit', async () => {
    expect(await submitForReview()).toMatchObject({
      kind: 'eventEdit',
      changedFields: ['title.en'],
    });
  });
});
