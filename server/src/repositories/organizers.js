import { insertRow, queryRows, queryValue, updateRow } from '../database.js';

export const ORGANIZER_SUMMARY_COLUMNS = 'org.id, org.name, org.logo_path AS "logoPath"';

/** Lists the organizers with `ids`, or all of them. */
export const listOrganizers = (database, ids) =>
  queryRows(
    database,
    `SELECT ${ORGANIZER_SUMMARY_COLUMNS}, org.country, org.description, org.phone, org.email,
            org.website, org.contacts, org.socials, 'published' AS status, org.revision
     FROM organizers org WHERE $1::uuid[] IS NULL OR org.id = ANY($1) ORDER BY org.name, org.id`,
    [ids],
  );

export const findOrganizer = async (database, id) => (await listOrganizers(database, [id]))[0];

const buildRow = organizer => ({
  id: organizer.id,
  name: organizer.name,
  country: organizer.country,
  description: organizer.description,
  phone: organizer.phone,
  email: organizer.email,
  website: organizer.website,
  contacts: JSON.stringify(organizer.contacts ?? []),
  socials: JSON.stringify(organizer.socials),
  logo_path: organizer.logoPath,
});

export const insertOrganizer = (database, organizer) =>
  insertRow(database, 'organizers', buildRow(organizer));

/** Writes `organizer` as the revision after `organizer.revision`. */
export const updateOrganizer = (database, organizer) =>
  updateRow(database, 'organizers', { ...buildRow(organizer), revision: organizer.revision + 1 });

/** Locks the organizer against new references. Returns undefined if it does not exist. */
export const isOrganizerInUse = (database, id) =>
  queryValue(
    database,
    `SELECT EXISTS (SELECT FROM events WHERE organizer_id = $1) FROM organizers WHERE id = $1
     FOR UPDATE`,
    [id],
  );

export async function deleteOrganizer(database, id) {
  await queryRows(database, 'UPDATE uploads SET organizer_id = NULL WHERE organizer_id = $1', [id]);
  await queryRows(database, 'DELETE FROM organizer_members WHERE organizer_id = $1', [id]);
  await queryRows(database, 'DELETE FROM organizers WHERE id = $1', [id]);
}
