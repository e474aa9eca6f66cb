import { beforeEach, describe, test } from 'vitest';
import { createClient, expectError, requestApproval, seeder } from './support/fixture.js';

let moderator;
let championship;
let path;

beforeEach(async () => {
  moderator = createClient(seeder.moderator);
  championship = await seeder.callApi(seeder.moderator, 'POST /championships', {
    name: 'Amber Cup',
    season: 2027,
  });
  path = `/championships/${championship.id}`;
});

test('a matching name in the same season is refused', async () => {
  const response = await moderator.post('/championships').send({ name: 'amber-cup', season: 2027 });
  expectError(response, 400, { fieldErrors: { name: 'duplicate' } });
});

test('the name can be used again in another season', async () => {
  await moderator.post('/championships').send({ name: 'Amber Cup', season: 2028 }).expect(201);
});

test('renaming twice gives the new name', async () => {
  const renamed = { ...championship, name: 'Amber Trophy' };
  await moderator.put(path).send(renamed);
  await moderator.put(path).send(renamed).expect(200, renamed);
});

test('renaming gets 404 after another moderator deleted it', async () => {
  await moderator.delete(path).expect(204);
  await moderator.put(path).send(championship).expect(404);
});

test('it cannot be deleted while an event refers to it', async () => {
  await seeder.publishEvent({ championshipIds: [championship.id] });
  await moderator.delete(path).expect(409);
});

describe('a proposal', () => {
  const FIELDS = { name: 'Pit Bike Cup', season: 2099 };

  let contributor;
  let proposal;

  const sendProposal = targetId =>
    seeder.callApi(contributor, 'POST /championships/proposals', { ...FIELDS, targetId });

  beforeEach(async () => {
    contributor = await seeder.signInContributor();
    proposal = await sendProposal();
  });

  test('that is sent again replaces the first', async () => {
    await sendProposal(proposal.targetId);
    await requestApproval(proposal).expect(409);
  });

  test('is refused at approval if a moderator added that championship first', async () => {
    await seeder.callApi(seeder.moderator, 'POST /championships', FIELDS);
    await requestApproval(proposal).expect(400);
  });
});
