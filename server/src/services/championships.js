import { requireRecord } from '../ApiError.js';
import {
  deleteChampionship,
  findChampionship,
  insertChampionship,
  isChampionshipInUse,
  listChampionships,
  updateChampionship,
} from '../repositories/championships.js';
import { runPublication } from './publication.js';
import { assertUniqueName, assertUnused, publishRemoval } from './records.js';

export async function assertUniqueChampionship(database, championship) {
  const championships = await listChampionships(database);
  assertUniqueName(
    championship,
    championships.filter(({ season }) => season === championship.season),
  );
}

export async function publishNewChampionship({ client, changedIds }, championship) {
  await assertUniqueChampionship(client, championship);
  await insertChampionship(client, championship);
  changedIds.push(championship.id);
  return findChampionship(client, championship.id);
}

export const editChampionship = (dependencies, championship) =>
  runPublication(dependencies, async ({ client, changedIds }) => {
    requireRecord(await findChampionship(client, championship.id), 'championship');
    await assertUniqueChampionship(client, championship);
    await updateChampionship(client, championship);
    changedIds.push(championship.id);
    return findChampionship(client, championship.id);
  });

export const removeChampionship = (dependencies, championshipId) =>
  runPublication(dependencies, async publication => {
    assertUnused(await isChampionshipInUse(publication.client, championshipId), 'championship');
    await deleteChampionship(publication.client, championshipId);
    await publishRemoval(publication, championshipId);
  });
