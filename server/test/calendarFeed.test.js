import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { buildRelativeSchedule } from '../../dev/builders.js';
import { guest, MARKUP_TEXT, seeder } from './support/fixture.js';

async function fetchFeedText(organizerId, language) {
  const response = await guest
    .get(`/organizers/${organizerId}/calendar.ics`)
    .query({ language })
    .expect('Content-Type', 'text/calendar; charset=utf-8');
  return response.text;
}

const parseFeed = text => new ICAL.Component(ICAL.parse(text));

async function fetchFeedEvent({ organizerId }, language) {
  const [component, ...others] = parseFeed(
    await fetchFeedText(organizerId, language),
  ).getAllSubcomponents('vevent');
  expect(others).toEqual([]);
  return Object.fromEntries(
    component.getAllProperties().map(property => [property.name, String(property.getFirstValue())]),
  );
}

const toFeedInstant = instant => instant.replace('.000', '');

test('a time change appears under the same UID with the next SEQUENCE, only after approval', async () => {
  const event = await seeder.publishEvent();
  const schedule = buildRelativeSchedule(17);
  const initialVersion = await fetchFeedEvent(event);
  const edit = await seeder.callApi(seeder.moderator, `PUT /events/${event.id}`, {
    ...event,
    ...schedule,
  });
  const pendingVersion = await fetchFeedEvent(event);
  await seeder.approveSubmission(edit);

  expect([initialVersion, pendingVersion, await fetchFeedEvent(event)]).toMatchObject([
    { uid: event.id, sequence: '0', dtstart: toFeedInstant(event.start) },
    { uid: event.id, sequence: '0', dtstart: toFeedInstant(event.start) },
    { uid: event.id, sequence: '1', dtstart: toFeedInstant(schedule.start) },
  ]);
});

test('a cancelled event keeps its UID and gets a status and a translated prefix', async () => {
  const event = await seeder.cancelEvent(await seeder.publishEvent());
  expect(await fetchFeedEvent(event, 'lv')).toMatchObject({
    uid: event.id,
    status: 'CANCELLED',
    summary: 'Atcelts: Round 1',
    sequence: '1',
  });
});

test('a feed without events has the one component that RFC 5545 requires', async () => {
  const feed = parseFeed(await fetchFeedText((await seeder.publishOrganizer()).id));
  expect(feed.getAllSubcomponents().map(component => component.name)).toEqual(['vtimezone']);
});

test('event text survives escaping and line folding', async () => {
  const info = `${'Ķ🏁'.repeat(60)}\nEND:VCALENDAR\\n`;
  const event = await seeder.publishEvent({ title: { en: MARKUP_TEXT }, info: { en: info } });
  expect(await fetchFeedEvent(event)).toMatchObject({
    summary: MARKUP_TEXT,
    description: expect.stringContaining(info),
  });
});

test('the calendar name is escaped as TEXT', async () => {
  const organizer = await seeder.publishOrganizer({ name: MARKUP_TEXT });
  expect(await fetchFeedText(organizer.id)).toContain('\r\nNAME:<b>R&D</b> "Cup"\\; 1\\,2\r\n');
});

test('an event that ends at its start has no DTEND', async () => {
  const { start } = buildRelativeSchedule(3);
  expect(await fetchFeedEvent(await seeder.publishEvent({ start, end: start }))).not.toHaveProperty(
    'dtend',
  );
});
