import { queryRow, queryRows, queryValue } from '../database.js';
import { buildListQuery } from './sqlFragments.js';

export const ORGANIZER_SUMMARY_COLUMNS = 'org.id, org.name, org.logo_path AS "logoPath"';

const ORGANIZER_QUERY = `
  SELECT ${ORGANIZER_SUMMARY_COLUMNS}, org.country, org.description, org.phone, org.email,
         org.website, org.socials, 'published' AS status, org.revision
  FROM organizers org`;

const LIST_QUERY = buildListQuery(`${ORGANIZER_QUERY} ORDER BY org.name, org.id`);

export const listOrganizersJson = database => queryValue(database, LIST_QUERY);

export const findOrganizer = (database, organizerId) =>
  queryRow(database, `${ORGANIZER_QUERY} WHERE org.id = $1`, [organizerId]);

export const listOrganizersByIds = (database, organizerIds) =>
  queryRows(database, `${ORGANIZER_QUERY} WHERE org.id = ANY($1)`, [organizerIds]);

/** Updating increments `revision`. */
export const upsertOrganizer = (
  database,
  organizerId,
  { name, country, description, phone, email, website, socials, logoPath },
) =>
  queryRows(
    database,
    `INSERT INTO organizers (id, name, country, description, phone, email, website, socials, logo_path)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET name = $2, country = $3, description = $4, phone = $5, email = $6, website = $7,
         socials = $8, logo_path = $9, revision = organizers.revision + 1`,
    [
      organizerId,
      name,
      country,
      description,
      phone,
      email,
      website,
      JSON.stringify(socials),
      logoPath,
    ],
  );

export const insertMembership = (database, { userId, organizerId }) =>
  queryRows(
    database,
    'INSERT INTO organizer_members (user_id, organizer_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, organizerId],
  );

export const deleteMemberships = (database, userId) =>
  queryRows(database, 'DELETE FROM organizer_members WHERE user_id = $1', [userId]);
