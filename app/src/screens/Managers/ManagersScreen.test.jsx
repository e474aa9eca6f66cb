import {
  expectNoText,
  expectText,
  expectTexts,
  pressAndConfirm,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

let organizerId;
let colleague;

beforeEach(async () => {
  organizerId = (await seeder.publishOrganizer()).id;
  const session = await seeder.signInContributor({ organizerId, email: 'a@club.example' });
  colleague = await seeder.signInContributor({ organizerId, email: 'b@club.example' });
  await launchApp({ session, link: `organizers/${organizerId}` });
  await pressButton('Managers');
  await expectText('b@club.example');
});

async function removeColleague() {
  await pressButton('Remove: b@club.example');
  await expectText(/^This person will no longer manage/);
  await pressButton('Remove');
}

test('a member removes a colleague after a confirmation', async () => {
  await removeColleague();
  await expectTexts(/@club/, ['a@club.example']);
});

test('removing a colleague who has already left succeeds', async () => {
  await seeder.callApi(colleague, `DELETE /organizers/${organizerId}/members/${colleague.user.id}`);
  await removeColleague();
  await expectText('Removed');
});

test('a member who leaves loses the controls of the page', async () => {
  await pressAndConfirm(/^Leave/);
  await expectText('No new dates yet');
  await expectNoText('Managers');
});
