import { searchEvents } from './search.js';

test('a second search does not read the titles again', () => {
  const readTitle = jest.fn(() => 'Round 1');
  const event = {
    title: Object.defineProperty({}, 'en', { get: readTitle, enumerable: true }),
    track: { name: 'Nemuno žiedas', town: 'Kačerginė' },
    organizer: { name: 'Žaibo Trasa' },
    championshipIds: [],
  };
  const championshipsById = {};

  for (const query of ['r', 'ro']) searchEvents([event], query, championshipsById);

  expect(readTitle).toHaveBeenCalledTimes(1);
});
