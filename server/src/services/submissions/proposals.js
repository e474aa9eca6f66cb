import { assertUniqueChampionship } from '../championships.js';
import { assertUniqueTrack } from '../tracks.js';

const createProposalPlanner =
  assertUnique =>
  async (client, { targetId, payload }) => {
    const record = { ...payload, id: targetId };
    await assertUnique(client, record);
    return { subject: { en: record.name }, content: record };
  };

export const planTrack = createProposalPlanner(assertUniqueTrack);

export const planChampionship = createProposalPlanner(assertUniqueChampionship);
