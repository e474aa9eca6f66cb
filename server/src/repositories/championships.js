import { insertRow, queryRows, queryValue, updateRow } from '../database.js';

/** Lists the championships with `ids`, or all of them. */
export const listChampionships = (database, ids) =>
  queryRows(
    database,
    `SELECT id, name, season FROM championships WHERE $1::uuid[] IS NULL OR id = ANY($1)
     ORDER BY season DESC, name`,
    [ids],
  );

export const findChampionship = async (database, id) =>
  (await listChampionships(database, [id]))[0];

export const insertChampionship = (database, { id, name, season }) =>
  insertRow(database, 'championships', { id, name, season });

export const updateChampionship = (database, { id, name, season }) =>
  updateRow(database, 'championships', { id, name, season });

/** Returns undefined if the championship does not exist. */
export const isChampionshipInUse = (database, id) =>
  queryValue(
    database,
    `SELECT EXISTS (SELECT FROM events WHERE c.id = ANY(championship_ids))
     FROM championships c WHERE id = $1`,
    [id],
  );

export const deleteChampionship = (database, id) =>
  queryRows(database, 'DELETE FROM championships WHERE id = $1', [id]);
