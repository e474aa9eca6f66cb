import { randomUUID } from 'node:crypto';
import { organizerInputSchema } from '@amberlap/shared';
import { findOrganizer, insertMembership, upsertOrganizer } from '../../repositories/organizers.js';
import { findProposedOrganizerId } from '../../repositories/submissions.js';
import { promoteToContributor } from '../../repositories/users.js';
import { createSubmission } from './lifecycle.js';
import { assertOrganizerExists } from './organizers.js';

async function resolveTargetId(pool, user, { kind, organizerId }) {
  if (kind !== 'organizer') return user.id;
  if (organizerId === null) return (await findProposedOrganizerId(pool, user.id)) ?? randomUUID();
  await assertOrganizerExists(pool, organizerId);
  return organizerId;
}

export async function submitApplication(dependencies, { user, input }) {
  return createSubmission(dependencies, {
    authorId: user.id,
    kind: 'application',
    targetId: await resolveTargetId(dependencies.pool, user, input),
    payload: input,
  });
}

export async function applyApplication({ client }, { authorId, targetId, payload }) {
  await promoteToContributor(client, authorId);
  if (payload.kind !== 'organizer') return;

  if (!(await findOrganizer(client, targetId))) {
    const organizer = organizerInputSchema.parse({ name: payload.organizerName });
    await upsertOrganizer(client, targetId, organizer);
  }
  await insertMembership(client, { userId: authorId, organizerId: targetId });
}
