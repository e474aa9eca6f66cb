import { randomUUID } from 'node:crypto';
import { organizerInputSchema } from '@amberlap/shared';
import { createFieldError } from '../../ApiError.js';
import { findOrganizer, insertMembership, upsertOrganizer } from '../../repositories/organizers.js';
import { findProposedOrganizerId } from '../../repositories/submissions.js';
import { promoteToContributor } from '../../repositories/users.js';
import { createSubmission } from './lifecycle.js';

async function resolveTargetId(pool, user, { kind, organizerId }) {
  if (kind !== 'organizer') return user.id;
  if (organizerId === null) return (await findProposedOrganizerId(pool, user.id)) ?? randomUUID();
  if (await findOrganizer(pool, organizerId)) return organizerId;
  throw createFieldError('organizerId', 'notFound', `organizer ${organizerId} does not exist`);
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
