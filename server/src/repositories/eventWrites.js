import { addDays, getCoveredRange, toInstant } from '@amberlap/shared';
import { insertRow, queryColumn, queryRows, updateRow } from '../database.js';

function buildContentRow(event, timeZone) {
  const { firstDate, lastDate } = getCoveredRange(event, timeZone);
  return {
    id: event.id,
    title: event.title,
    type: event.type,
    track_id: event.trackId,
    organizer_id: event.organizerId,
    championship_ids: event.championshipIds,
    classes: JSON.stringify(event.classes),
    start_at: event.start,
    end_at: event.end,
    first_date: firstDate,
    last_date: lastDate,
    past_at: toInstant(addDays(lastDate, 1), '00:00', timeZone),
    price_amount: event.priceAmount,
    price_currency: event.priceCurrency,
    is_minimum_price: event.isMinimumPrice ?? false,
    info: event.info,
    registration_urls: JSON.stringify(event.registrationUrls),
    registration_deadline: event.registrationDeadline,
  };
}

export const insertEvent = (database, event, timeZone) =>
  insertRow(database, 'events', {
    ...buildContentRow(event, timeZone),
    series_id: event.seriesId,
    submitted_by: event.submitterId,
  });

/** Writes `event` as the revision after `event.revision`. */
export const updateEvent = (database, event, timeZone) =>
  updateRow(database, 'events', {
    ...buildContentRow(event, timeZone),
    status: event.status,
    is_postponed: event.isPostponed,
    cancellation_reason: event.cancellationReason,
    change_note: event.changeNote,
    change_note_at: event.changeNoteAt,
    previous_start_at: event.previousStart,
    previous_end_at: event.previousEnd,
    previous_time_zone: event.previousTimeZone,
    previous_track_id: event.previousTrackId,
    revision: event.revision + 1,
    updated_at: new Date(),
  });

/** Blocks attendance writes to the events until the end of the transaction. */
export const lockEvents = (database, eventIds) =>
  queryRows(database, 'SELECT FROM events WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    eventIds,
  ]);

/** The caller must have locked the event and deleted its media. */
export async function deleteEvent(database, eventId) {
  await queryRows(database, 'DELETE FROM attendance WHERE event_id = $1', [eventId]);
  await queryRows(database, 'DELETE FROM events WHERE id = $1', [eventId]);
}

/** Returns the ids of the events that had moved from the track. */
export const clearPreviousTrack = (database, trackId) =>
  queryColumn(
    database,
    'UPDATE events SET previous_track_id = NULL WHERE previous_track_id = $1 RETURNING id',
    [trackId],
  );

export const clearSubmitter = (database, { userId, organizerId }) =>
  queryRows(
    database,
    'UPDATE events SET submitted_by = NULL WHERE submitted_by = $1 AND organizer_id = $2',
    [userId, organizerId],
  );
