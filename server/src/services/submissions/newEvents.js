import { randomUUID } from 'node:crypto';
import { getLocalDate, RECORD_FIELDS } from '@amberlap/shared';
import { listEvents } from '../../repositories/eventReads.js';
import { insertEvent } from '../../repositories/eventWrites.js';
import { announceNewEvents } from '../announcements.js';
import { validateEvent } from '../eventChanges.js';
import { moveEventToDate } from '../series.js';

const URGENT_PERIOD_MS = 72 * 60 * 60 * 1000;

/** Whether a late review could make riders miss the event. */
export const isImminent = ({ start, end }) =>
  Date.parse(start) < Date.now() + URGENT_PERIOD_MS && Date.parse(end) > Date.now();

export async function planNewEvent(client, { author, targetId, payload, isDraft }) {
  const { title: subject, additionalDates = [] } = payload;
  if (isDraft) return { subject };

  const { timeZone } = await validateEvent(client, payload);
  const eventDate = getLocalDate(payload.start, timeZone);
  const otherDates = additionalDates.filter(date => date !== eventDate);
  const seriesId = otherDates.length > 0 ? targetId : null;
  const event = { ...payload, id: targetId, seriesId, submitterId: author.id };
  const events = [
    event,
    ...otherDates.map(date => ({ ...moveEventToDate(event, date, timeZone), id: randomUUID() })),
  ];
  return { subject, eventDate, isUrgent: events.some(isImminent), content: { events, timeZone } };
}

export async function publishNewEvents(publication, { events, timeZone }) {
  const { client, changedIds } = publication;
  const ids = events.map(event => event.id);
  for (const event of events) await insertEvent(client, event, timeZone);
  changedIds.push(...ids);
  await announceNewEvents(publication, await listEvents(client, { ids }));
}

export const reviewNewEvent = (database, { payload }) => ({
  changedFields: RECORD_FIELDS.event,
  seriesDates: payload.additionalDates ?? [],
});
