import { organizerInputSchema } from '@amberlap/shared';
import { parseInput } from '../../parseInput.js';
import { insertOrganizer, listOrganizers } from '../../repositories/organizers.js';
import { promoteToContributor } from '../../repositories/users.js';
import { addMember } from '../memberships.js';
import { getReferencedOrganizer } from '../organizers.js';
import { assertUniqueName } from '../records.js';

export async function planApplication(client, { author, targetId, payload }) {
  const userId = author.id;
  if (payload.kind !== 'organizer') return { subject: null, content: { userId } };

  const membership = { userId, organizerId: targetId };
  if (payload.organizerId) {
    const { name } = await getReferencedOrganizer(client, payload.organizerId);
    return { subject: { en: name }, content: membership };
  }

  const name = payload.organizerName;
  assertUniqueName({ name }, await listOrganizers(client), 'organizerName');
  return { subject: { en: name }, content: { ...membership, newPageName: name } };
}

export async function publishApplication(
  publication,
  { userId, organizerId, newPageName },
  moderator,
) {
  const { client, changedIds } = publication;
  await promoteToContributor(client, userId);
  if (newPageName) {
    const organizer = parseInput(organizerInputSchema, { name: newPageName });
    await insertOrganizer(client, { ...organizer, id: organizerId });
    changedIds.push(organizerId);
  }
  if (organizerId) await addMember(publication, { userId, organizerId }, moderator.id);
}
