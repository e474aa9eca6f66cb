import { queryRow, queryRows, queryValue } from '../database.js';

export const listChampionships = database =>
  queryRows(database, 'SELECT id, name, season FROM championships ORDER BY season DESC, name');

export const countChampionships = (database, championshipIds) =>
  queryValue(database, 'SELECT count(*)::integer FROM championships WHERE id = ANY($1)', [
    championshipIds,
  ]);

/** Returns undefined if the season already has a championship with this name. */
export const insertChampionship = (database, { name, season }) =>
  queryRow(
    database,
    `INSERT INTO championships (name, season) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING id, name, season`,
    [name, season],
  );
