import { addDays, getCoveredRange, toInstant } from '@amberlap/shared';
import { queryRows } from '../database.js';

const DATE_COLUMNS = 'first_date, last_date, past_at';

function listDateValues(event, timeZone) {
  const { firstDate, lastDate } = getCoveredRange(event, timeZone);
  return [firstDate, lastDate, toInstant(addDays(lastDate, 1), '00:00', timeZone)];
}

const CONTENT_COLUMNS = `
  title, type, track_id, organizer_id, championship_ids, classes, start_at, end_at,
  price_amount, price_currency, info, registration_urls, ${DATE_COLUMNS}`;

const CONTENT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16';

const listContentValues = (event, timeZone) => [
  event.title,
  event.type,
  event.trackId,
  event.organizerId,
  event.championshipIds,
  JSON.stringify(event.classes),
  event.start,
  event.end,
  event.priceAmount,
  event.priceCurrency,
  event.info,
  JSON.stringify(event.registrationUrls),
  ...listDateValues(event, timeZone),
];

export const insertEvent = (database, { eventId, event, timeZone, submitterId }) =>
  queryRows(
    database,
    `INSERT INTO events (id, ${CONTENT_COLUMNS}, submitted_by)
     VALUES ($1, ${CONTENT_PARAMETERS}, $17)`,
    [eventId, ...listContentValues(event, timeZone), submitterId],
  );

/** Increments `revision`, and records the previous start or track if it changes. */
export const updateEvent = (database, { eventId, event, timeZone }) =>
  queryRows(
    database,
    `UPDATE events
     SET (${CONTENT_COLUMNS}) = (${CONTENT_PARAMETERS}),
         previous_start_at = CASE WHEN start_at = $17 THEN previous_start_at ELSE start_at END,
         previous_track_id = CASE WHEN track_id = $18 THEN previous_track_id ELSE track_id END,
         revision = revision + 1, updated_at = now()
     WHERE id = $1`,
    [eventId, ...listContentValues(event, timeZone), event.start, event.trackId],
  );

export const updateCoveredDates = (database, event, timeZone) =>
  queryRows(database, `UPDATE events SET (${DATE_COLUMNS}) = ($2, $3, $4) WHERE id = $1`, [
    event.id,
    ...listDateValues(event, timeZone),
  ]);

export const cancelEvent = (database, eventId, reason) =>
  queryRows(
    database,
    `UPDATE events
     SET status = 'cancelled', cancellation_reason = $2, revision = revision + 1, updated_at = now()
     WHERE id = $1`,
    [eventId, reason],
  );

// Transactions that lock several events do so in id order, which prevents deadlocks.

/** Returns `{ id, start, end }` of each event. */
export const lockEventsOfTrack = (database, trackId) =>
  queryRows(
    database,
    `SELECT id, start_at AS start, end_at AS "end" FROM events
     WHERE track_id = $1 ORDER BY id FOR NO KEY UPDATE`,
    [trackId],
  );

/** Locks the events that the user attends or submitted. */
export const lockEventsOfUser = (database, userId) =>
  queryRows(
    database,
    `SELECT FROM events
     WHERE submitted_by = $1 OR id = ANY(ARRAY(SELECT event_id FROM attendance WHERE user_id = $1))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
