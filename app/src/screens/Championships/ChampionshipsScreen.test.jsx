import {
  expectText,
  expectTexts,
  fillField,
  openSetting,
  pressAndConfirm,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

beforeEach(async () => {
  await seeder.callApi(seeder.moderator, 'POST /championships', { name: 'Ambr Cup', season: 2030 });
  await launchApp({ session: seeder.moderator });
  await openSetting('Review Queue');
  await pressButton('Championships');
});

async function addChampionship(name) {
  await pressButton('Add championship');
  await fillField('Name', name);
  await fillField('Season', '2030');
  await pressButton('Save');
}

test('a moderator adds a championship', async () => {
  await addChampionship('Pit Bike Cup');
  await expectTexts(/Cup/, ['Ambr Cup 2030', 'Pit Bike Cup 2030']);
});

test('a name that differs only in case and punctuation is refused', async () => {
  await addChampionship('AMBR-cup');
  await expectText('This name already exists');
});

test('a moderator renames a championship', async () => {
  await pressButton('Ambr Cup 2030');
  await fillField('Name', 'Amber Cup');
  await pressButton('Save');
  await expectTexts(/Cup/, ['Amber Cup 2030']);
});

test('a moderator deletes an unused championship', async () => {
  await pressButton('Ambr Cup 2030');
  await pressAndConfirm('Delete');
  await expectText('No championships yet');
});

test('a championship that an event uses is not deleted', async () => {
  const [{ id }] = await seeder.listItems(null, '/championships');
  await seeder.publishEvent({ championshipIds: [id] });
  await pressButton('Ambr Cup 2030');
  await pressAndConfirm('Delete');
  await expectText(/^This can't be deleted/);
});
