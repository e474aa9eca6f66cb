import { requireRecord } from '../ApiError.js';
import { clearSubmitter } from '../repositories/eventWrites.js';
import { deleteMembership, insertMembership, listMembers } from '../repositories/memberships.js';
import { findOrganizer } from '../repositories/organizers.js';
import { withdrawSubmissionsOfMember } from '../repositories/submissionWrites.js';
import { lockUser } from '../repositories/users.js';
import { enqueueContributionEmails } from './emails/contributionEmails.js';
import { assertCanManageOrganizer } from './permissions.js';
import { runPublication } from './publication.js';

// A membership is `{ userId, organizerId }`.

const listMemberIds = async (client, organizerId) =>
  (await listMembers(client, organizerId)).map(member => member.id);

const announceMembership = (publication, recipients, { userId, organizerId }) =>
  enqueueContributionEmails(publication, recipients, {
    topic: 'membership',
    organizerId,
    memberId: userId,
  });

export async function addMember(publication, membership, actorId) {
  const userIds = await listMemberIds(publication.client, membership.organizerId);
  if (await insertMembership(publication.client, membership)) {
    await announceMembership(publication, { userIds, actorId }, membership);
  }
}

/** Idempotent. It takes the publication lock, so that no approval relies on the membership. */
export const removeMember = (dependencies, membership, actor) =>
  runPublication(dependencies, async publication => {
    const { client, discardedPaths } = publication;
    const { userId, organizerId } = membership;
    requireRecord(await findOrganizer(client, organizerId), 'organizer');
    if (actor.id !== userId) assertCanManageOrganizer(actor, organizerId);

    await lockUser(client, userId);
    const userIds = await listMemberIds(client, organizerId);
    if (!(await deleteMembership(client, membership))) return;

    // A submitter may edit an event, and a former manager must not.
    await clearSubmitter(client, membership);
    discardedPaths.push(...(await withdrawSubmissionsOfMember(client, membership)));
    await announceMembership(publication, { userIds, actorId: actor.id }, membership);
  });
