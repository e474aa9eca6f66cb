import {
  expectNoText,
  expectText,
  fillField,
  openSetting,
  pressButton,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

let contributor;

beforeEach(async () => {
  contributor = await seeder.signInContributor();
});

async function openHub() {
  await launchApp({ session: contributor });
  await openSetting('Contributor Hub');
}

test('a rejected event shows its reason and is corrected under the same id', async () => {
  const { targetId } = await seeder.rejectSubmission(
    await seeder.submitEvent(contributor),
    'Wrong title',
  );
  await openHub();
  await pressButton('Wrong title');
  await fillField('Title (English)', 'Round 2');
  expect(await submitForReview()).toMatchObject({ targetId, subject: { en: 'Round 2' } });
});

test('a pending submission can be withdrawn', async () => {
  await seeder.submitEvent(contributor);
  await openHub();
  await pressButton('Withdraw: Round 1');
  await pressButton('Withdraw');
  await expectText('Removed');
  await expectNoText('Waiting for review');
});
