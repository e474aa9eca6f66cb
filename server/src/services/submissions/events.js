import { randomUUID } from 'node:crypto';
import { exceedsMaxDuration, MAX_EVENT_DAYS } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../../ApiError.js';
import { countChampionships } from '../../repositories/championships.js';
import { findEvent, findEventSubmitterId } from '../../repositories/eventReads.js';
import { insertEvent, updateEvent } from '../../repositories/eventWrites.js';
import { findOpenSubmissionId } from '../../repositories/submissions.js';
import { findTrack } from '../../repositories/tracks.js';
import { announceEventChange, announceNewEvent } from '../announcements.js';
import { createSubmission } from './lifecycle.js';
import { assertMember, assertOrganizerExists } from './organizers.js';
import { assertCurrentRevision, resolveBaseRevision } from './revisions.js';

/** Checks the rules that depend on stored records. */
async function assertPublishable(pool, event) {
  const { trackId, organizerId, championshipIds } = event;
  const track = await findTrack(pool, trackId);
  if (!track) throw createFieldError('trackId', 'notFound', `track ${trackId} does not exist`);
  await assertOrganizerExists(pool, organizerId);
  if ((await countChampionships(pool, championshipIds)) !== championshipIds.length) {
    throw createFieldError('championshipIds', 'notFound', 'championshipIds has an unknown id');
  }
  if (exceedsMaxDuration(event, track.timeZone)) {
    const message = `end must be at most ${MAX_EVENT_DAYS} days after start`;
    throw createFieldError('end', 'durationTooLong', message);
  }
}

async function createEventSubmission(dependencies, submission) {
  if (!submission.isDraft) await assertPublishable(dependencies.pool, submission.payload);
  return createSubmission(dependencies, submission);
}

export const submitNewEvent = (dependencies, { user, input, isDraft }) =>
  createEventSubmission(dependencies, {
    authorId: user.id,
    kind: 'event',
    targetId: randomUUID(),
    payload: input,
    isDraft,
  });

/** Submits an edit of a published event, or resubmits the user's own unpublished one. */
export async function submitEventEdit(dependencies, { user, eventId, input, isDraft }) {
  const { pool } = dependencies;
  const fields = { authorId: user.id, targetId: eventId, isDraft };
  const event = await findEvent(pool, eventId);
  if (!event) {
    const submission = { ...fields, kind: 'event', payload: input };
    requireRecord(await findOpenSubmissionId(pool, submission), 'event');
    return createEventSubmission(dependencies, submission);
  }

  const isSubmitter = (await findEventSubmitterId(pool, eventId)) === user.id;
  if (!isSubmitter) assertMember(user, event.organizerId);
  const payload = resolveBaseRevision(input, event);
  return createEventSubmission(dependencies, { ...fields, kind: 'eventEdit', payload });
}

export async function applyEvent(transaction, { authorId, targetId: eventId, payload: event }) {
  const { client } = transaction;
  const { timeZone } = await findTrack(client, event.trackId);
  const previousEvent = await findEvent(client, eventId);
  if (previousEvent) {
    assertCurrentRevision(event, previousEvent);
    await updateEvent(client, { eventId, event, timeZone });
    await announceEventChange(transaction, previousEvent);
  } else {
    await insertEvent(client, { eventId, event, timeZone, submitterId: authorId });
    await announceNewEvent(transaction, eventId);
  }
}
