import {
  applyFields,
  canEditEvent,
  canManageOrganizer,
  isScheduled,
  listChangedFields,
  RECORD_FIELDS,
} from '@amberlap/shared';
import { ApiError, createFieldError, requireRecord } from '../../ApiError.js';
import { findEvent, listEvents } from '../../repositories/eventReads.js';
import { listTracks } from '../../repositories/tracks.js';
import { findUser } from '../../repositories/users.js';
import { announceEventChanges } from '../announcements.js';
import { compareEdit, createConflictError } from '../edits.js';
import { publishEventChange, validateEvent } from '../eventChanges.js';
import { applySeriesEdit } from '../series.js';
import { isImminent } from './newEvents.js';

// A change is `{ previousEvent, event }`.

const isPermitted = (author, { previousEvent, event }) =>
  event.organizerId === previousEvent.organizerId
    ? canEditEvent(author, previousEvent)
    : canManageOrganizer(author, previousEvent.organizerId);

function assertPermitted(author, change) {
  if (!isPermitted(author, change)) {
    const message = `user ${author.id} may not make this change to event ${change.event.id}`;
    throw new ApiError('FORBIDDEN', message);
  }
}

const hasEffect = ({ previousEvent, event }) =>
  event.changeNote !== previousEvent.changeNote ||
  listChangedFields(RECORD_FIELDS.event, previousEvent, event).length > 0;

const addNote = (event, { changeNote }) =>
  changeNote ? { ...event, changeNote, changeNoteAt: new Date().toISOString() } : event;

/** Lists the changes that `payload`, an edit of `editedEvent`, makes to the later dates. */
async function listSeriesChanges(database, { author, payload }, editedEvent, base) {
  if (!payload.shouldApplyToSeries || !editedEvent.seriesId) return [];

  const tracks = await listTracks(database);
  // The track of an old revision or of a pending edit may have been deleted.
  const getTimeZone = trackId =>
    (tracks.find(({ id }) => id === trackId) ?? editedEvent.track).timeZone;
  const difference = { base, edit: { ...base, ...payload } };
  const seriesEvents = await listEvents(database, { seriesId: editedEvent.seriesId });
  return seriesEvents
    .filter(event => event.start > editedEvent.start && isScheduled(event))
    .map(event => ({
      previousEvent: event,
      event: addNote(applySeriesEdit(event, difference, getTimeZone), payload),
    }))
    .filter(change => isPermitted(author, change) && hasEffect(change));
}

export async function planEventEdit(client, submission) {
  const { author, targetId, payload, isDraft } = submission;
  const previousEvent = requireRecord(await findEvent(client, targetId), 'event');
  const description = { subject: payload.title, eventDate: previousEvent.firstDate };
  assertPermitted(author, { previousEvent, event: previousEvent });
  if (isDraft) return description;

  if (payload.additionalDates?.length > 0) {
    throw createFieldError('additionalDates', 'invalid', 'only a new event takes additionalDates');
  }
  const comparison = await compareEdit(client, 'event', { record: previousEvent, edit: payload });
  const { base, changedFields, conflictingFields } = comparison;
  const event = addNote(applyFields(previousEvent, payload, changedFields), payload);
  assertPermitted(author, { previousEvent, event });
  if (conflictingFields.length > 0) throw createConflictError(previousEvent, comparison);
  if (changedFields.includes('schedule') && !isScheduled(previousEvent)) {
    throw new ApiError(
      'EVENT_CANCELLED',
      "only a reinstatement changes a cancelled event's schedule",
    );
  }

  const changes = [
    ...[{ previousEvent, event }].filter(hasEffect),
    ...(await listSeriesChanges(client, submission, previousEvent, base)),
  ];
  for (const change of changes) await validateEvent(client, change.event);
  return {
    ...description,
    isEmpty: changes.length === 0,
    isUrgent: changes.some(change => isImminent(change.previousEvent) || isImminent(change.event)),
    content: changes,
  };
}

export async function publishEventEdit(publication, changes) {
  const publishedChanges = [];
  for (const change of changes)
    publishedChanges.push(await publishEventChange(publication, change));
  await announceEventChanges(publication, publishedChanges);
}

export async function reviewEventEdit(database, { author, payload, publishedVersion: event }) {
  if (!event) return {};

  const { base, ...fields } = await compareEdit(database, 'event', {
    record: event,
    edit: payload,
  });
  if (!payload.shouldApplyToSeries) return fields;

  const submission = { author: await findUser(database, author.id), payload };
  const changes = await listSeriesChanges(database, submission, event, base);
  return { ...fields, seriesDates: changes.map(change => change.event.firstDate) };
}
