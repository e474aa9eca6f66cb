import { createFieldError } from '../ApiError.js';
import { deleteOrganizer, findOrganizer, isOrganizerInUse } from '../repositories/organizers.js';
import { runPublication } from './publication.js';
import { assertUnused, publishRemoval } from './records.js';

/** Returns the organizer that the input field `organizerId` refers to. */
export async function getReferencedOrganizer(database, organizerId) {
  const organizer = await findOrganizer(database, organizerId);
  if (!organizer) {
    throw createFieldError('organizerId', 'notFound', `organizer ${organizerId} does not exist`);
  }
  return organizer;
}

export const removeOrganizer = (dependencies, organizerId) =>
  runPublication(dependencies, async publication => {
    const { client, discardedPaths } = publication;
    assertUnused(await isOrganizerInUse(client, organizerId), 'organizer');
    const { logoPath } = await findOrganizer(client, organizerId);
    if (logoPath) discardedPaths.push(logoPath);
    await deleteOrganizer(client, organizerId);
    await publishRemoval(publication, organizerId);
  });
