import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  completeSignIn,
  expectRequest,
  expectText,
  expectTexts,
  expectValue,
  fillField,
  listReviewItems,
  listTexts,
  openSetting,
  pickDateOrTime,
  pressButton,
  pressRole,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, network, seeder, synchronizeApp } from '../../../test/fixture.js';

let organizerId;
let member;

beforeEach(async () => {
  organizerId = (await seeder.publishOrganizer()).id;
  member = await seeder.signInContributor({ organizerId });
});

describe('a new event', () => {
  beforeEach(async () => {
    await launchApp({ session: member, link: `organizers/${organizerId}` });
    await pressButton('Add event');
    await fillField('Title (English)', 'Poznań day');
    await pressRole('radio', 'Training day');
    await pickDateOrTime('Start, Date', '2099-06-12');
    await selectOption('Track', 'Tor Poznań');
    await pressRole('checkbox', '600cc');
  });

  test('is pending after Submit, with times in the zone of the track', async () => {
    await pickDateOrTime('Start, Time', '10:00');
    await pickDateOrTime('End, Time', '23:30');
    await fillField('Entry price', '95,50');
    expect(await submitForReview()).toMatchObject({
      status: 'pending',
      payload: {
        organizerId,
        start: '2099-06-12T08:00:00.000Z',
        end: '2099-06-12T21:30:00.000Z',
        priceAmount: 95.5,
      },
    });
  });

  test.each([
    ['2099-06-11', "The end can't be before the start"],
    ['2099-06-19', 'An event can last at most 7 days'],
  ])('rejects the end date %s', async (endDate, expectedMessage) => {
    await pickDateOrTime('End, Date', endDate);
    await pressButton('Submit');
    await expectText(expectedMessage);
  });

  test('shows an invalid registration link at its field', async () => {
    await pressButton('Add link');
    await fillField('Link 1', 'javascript:alert(1)');
    await pressButton('Submit');
    await expectText(/^Enter an https address/);
  });

  test('is submitted once after a double tap', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await submitForReview();
    expect(network.requests.filter(request => request === 'POST /events')).toHaveLength(1);
  });

  test('keeps its input after a failed save', async () => {
    network.replaceResponses(/^POST/, { status: 500 });
    await pressButton('Submit');
    await expectText("Couldn't save, try again");
    network.restore();
    expect((await submitForReview()).payload.title).toEqual({ en: 'Poznań day' });
  });

  test('keeps its input through an expired session', async () => {
    await seeder.callApi(member, 'DELETE /auth/session');
    await pressButton('Submit');
    await completeSignIn(member.user.email);
    expect((await submitForReview()).payload.title).toEqual({ en: 'Poznań day' });
  });

  test('is discarded only after a confirmation', async () => {
    await pressButton('Back');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Title (English)')).toHaveDisplayValue('Poznań day');
    await pressButton('Back');
    await pressButton('Discard');
    await expectText('No new dates yet');
  });

  test('can be saved as a draft and continued from the hub', async () => {
    await pressButton('Save draft');
    await expectText('Draft saved');
    await launchApp();
    await openSetting('Contributor Hub');
    await pressButton(/^Poznań day/);
    expect((await submitForReview()).payload).toMatchObject({
      title: { en: 'Poznań day' },
      start: '2099-06-12T07:00:00.000Z',
    });
  });

  describe('whose response was lost', () => {
    beforeEach(async () => {
      network.loseResponses(/^POST/);
      await pressButton('Submit');
      await expectText("Couldn't save, try again");
      network.restore();
      await synchronizeApp();
    });

    test('is one submission after a retry', async () => {
      expect((await submitForReview()).kind).toBe('event');
    });

    test('is not submitted again by a retry after its approval', async () => {
      await seeder.approveSubmission((await listReviewItems())[0]);
      await pressButton('Submit');
      await expectText('Sent for review');
      expect(await listReviewItems()).toEqual([]);
    });
  });

  test('keeps its end when a start after the end is corrected', async () => {
    await pickDateOrTime('Start, Date', '2099-06-20');
    await pickDateOrTime('End, Date', '2099-06-12');
    await pickDateOrTime('Start, Date', '2099-06-10');
    expect(listTexts(/Jun 2099$/)).toEqual(['10 Jun 2099', '12 Jun 2099']);
  });

  test('needs a confirmation if its date is past', async () => {
    await pickDateOrTime('Start, Date', '2020-06-12');
    await pressButton('Submit');
    await expectText('This date is in the past');
    expect((await submitForReview()).payload.start).toBe('2020-06-12T07:00:00.000Z');
  });

  test('takes an entry deadline', async () => {
    await pickDateOrTime('Entry deadline', '2099-06-07');
    expect((await submitForReview()).payload.registrationDeadline).toBe('2099-06-07');
  });

  test('shows a "From" price on its row', async () => {
    await fillField('Entry price', '120,-');
    await pressRole('checkbox', /^"From"/);
    await seeder.approveSubmission(await submitForReview());
    await synchronizeApp();
    await expectText(/from €120$/);
  });

  describe('that repeats weekly', () => {
    beforeEach(async () => {
      await pressButton('Weekly until…');
      await fillField('YYYY-MM-DD', '2099-07-05');
      await pressButton('Done');
    });

    test('has its days tapped off and on', async () => {
      await pressRole('checkbox', /, 19 June$/);
      await pressRole('checkbox', /, 20 June$/);
      expect((await submitForReview()).seriesDates).toEqual([
        '2099-06-20',
        '2099-06-26',
        '2099-07-03',
      ]);
    });

    test('follows a corrected start date', async () => {
      await pickDateOrTime('Start, Date', '2099-06-18');
      expect((await submitForReview()).seriesDates).toEqual(['2099-06-25', '2099-07-02']);
    });
  });

  test('keeps its input while a championship is proposed', async () => {
    await pressButton(/^Championships:/);
    await pressButton('Not listed?');
    await fillField('Name', 'Amber Cup');
    expect((await submitForReview()).kind).toBe('championship');
    await expectValue('Title (English)', 'Poznań day');
  });

  test('closes only itself, without a prompt, after Back during a slow save', async () => {
    const releaseResponses = network.holdResponses(/^POST/);
    await pressButton('Submit');
    await expectRequest(/^POST/);
    await pressButton('Back');
    await expectText(/^Still saving/);
    releaseResponses();
    await expectTexts(/^(No new dates|Discard)/, ['No new dates yet']);
  });
});

describe('a published event', () => {
  let event;

  async function openEvent(session, submitter) {
    event = await seeder.publishEvent(
      { organizerId, priceAmount: 60, ...buildSchedule('2099-03-21', '2099-03-22') },
      submitter,
    );
    await launchApp({ session, link: `events/${event.id}` });
  }

  test('is edited from its current values', async () => {
    await openEvent(member);
    await pressButton('Edit event');
    await fillField('Entry price', '70');
    expect(await submitForReview()).toMatchObject({
      kind: 'eventEdit',
      targetId: event.id,
      payload: { priceAmount: 70, start: event.start, end: event.end, baseRevision: 0 },
    });
  });

  test('keeps the changes of a pending edit when it is edited again', async () => {
    await openEvent(member);
    await pressButton('Edit event');
    await fillField('Entry price', '70');
    await submitForReview();
    await pressButton('Edit event');
    await waitFor(() => expect(screen.getByLabelText('Entry price')).toHaveDisplayValue('70'));
  });

  test('is duplicated to a new date with the same local times and length', async () => {
    await openEvent(member);
    await pressButton('Duplicate to a new date');
    await pickDateOrTime('Start, Date', '2099-06-06');
    expect(await submitForReview()).toMatchObject({
      kind: 'event',
      payload: { priceAmount: 60, ...buildSchedule('2099-06-06', '2099-06-07') },
    });
  });

  test('is not submitted unchanged', async () => {
    await openEvent(member);
    await pressButton('Edit event');
    await pressButton('Submit');
    await expectText(/^Nothing has changed/);
  });

  test('takes a note alone', async () => {
    await openEvent(member);
    await pressButton('Edit event');
    await fillField('Note to riders', 'The gate opens at 07:00');
    expect(await submitForReview()).toMatchObject({
      changedFields: [],
      payload: { changeNote: 'The gate opens at 07:00' },
    });
  });

  test("tells a member that a colleague's edit is pending", async () => {
    await openEvent(member);
    await seeder.submitEventEdit(await seeder.signInContributor({ organizerId }), event, {
      priceAmount: 70,
    });
    await synchronizeApp();
    await expectText('Event edit · sent by someone else');
  });

  test('can be edited but not cancelled by a submitter who is not a member', async () => {
    const submitter = await seeder.signInContributor();
    await openEvent(submitter, submitter);
    await expectText('Edit event');
    expect(screen.queryByText('Change status')).toBeNull();
  });
});

test('an edit of one date of a series can also change the later dates', async () => {
  const additionalDates = ['2099-06-09', '2099-06-16'];
  const event = await seeder.publishEvent({
    organizerId,
    ...buildSchedule('2099-06-02'),
    additionalDates,
  });
  await launchApp({ session: member, link: `events/${event.id}` });
  await pressButton('Edit event');
  await fillField('Entry price', '70');
  await pressRole('checkbox', 'Also the later dates (2)');
  expect((await submitForReview()).seriesDates).toEqual(additionalDates);
});
