import { buildSchedule } from '../../../../dev/builders.js';
import { expectText, fillField, listTexts, pressButton } from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

beforeEach(async () => {
  const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
  await seeder.publishOrganizer({ name: 'Läänemere Ringrada' });
  await seeder.publishEvent({ organizerId, ...buildSchedule('2099-06-19') });
  await launchApp();
  await pressButton('Organizers');
  await expectText('Žaibo Trasa');
});

test.each([
  ['zaibo', ['Žaibo Trasa']],
  ['LAANE', ['Läänemere Ringrada']],
  [' trasa  žaibo ', ['Žaibo Trasa']],
  ['daugava', []],
])('searching for %j finds %j', async (searchText, expectedNames) => {
  await fillField('Search by name', searchText);
  expect(listTexts(/Trasa|Ringrada/)).toEqual(expectedNames);
});

test('a row has the next date and opens the page', async () => {
  await pressButton('Next: 19 Jun 2099 · 1 upcoming');
  await expectText('2099 season · 1 race');
});
