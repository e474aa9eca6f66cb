import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  completeSignIn,
  expectNoText,
  expectText,
  fillField,
  openSetting,
  pickDateOrTime,
  pressButton,
  pressRole,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, network, seeder } from '../../../test/fixture.js';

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
    await pickDateOrTime('Start, Date', '2027-06-12');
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
        start: '2027-06-12T08:00:00.000Z',
        end: '2027-06-12T21:30:00.000Z',
        priceAmount: 95.5,
      },
    });
  });

  test.each([
    ['2027-06-11', "The end can't be before the start"],
    ['2027-06-19', 'An event can last at most 7 days'],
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
    await pressButton('Draft');
    expect((await submitForReview()).payload).toMatchObject({
      title: { en: 'Poznań day' },
      start: '2027-06-12T07:00:00.000Z',
    });
    await expectNoText('Draft');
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

  test('gets a cancellation request with a reason', async () => {
    await openEvent(member);
    await pressButton('Request cancellation');
    await fillField('Reason', 'Flooded paddock');
    expect(await submitForReview()).toMatchObject({
      kind: 'cancellation',
      targetId: event.id,
      payload: { reason: 'Flooded paddock' },
    });
  });

  test('can be edited but not cancelled by a submitter who is not a member', async () => {
    const submitter = await seeder.signInContributor();
    await openEvent(submitter, submitter);
    await expectText('Edit event');
    expect(screen.queryByText('Request cancellation')).toBeNull();
  });
});
