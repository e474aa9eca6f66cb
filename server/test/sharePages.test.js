import { describe, expect, test } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import { guest, MARKUP_TEXT, seeder, server } from './support/fixture.js';

const fetchPage = async (path, language = 'en') =>
  (
    await guest
      .get(`/share/${path}`)
      .set('Accept-Language', language)
      .expect('Content-Type', /html/)
  ).text;

describe('event page', () => {
  test('has link-preview tags', async () => {
    const event = await seeder.publishEvent(buildSchedule('2027-06-12'));
    const html = await fetchPage(`events/${event.id}`);
    expect(html).toContain('<meta property="og:title" content="Round 1">');
    expect(html).toContain('<meta property="og:description" content="12 Jun · Biķernieku trase">');
    expect(html).toContain(
      `<meta property="og:url" content="${server.apiUrl}/share/events/${event.id}">`,
    );
  });

  test('links to the event in the app', async () => {
    const { id } = await seeder.publishEvent();
    expect(await fetchPage(`events/${id}`)).toContain(
      `href="amberlap://share/events/${id}">Open in Amberlap`,
    );
  });

  test('shows the time in the time zone of the track', async () => {
    const { id } = await seeder.publishEvent({
      ...buildSchedule('2027-06-12'),
      trackId: seeder.getTrack('Tor Poznań').id,
    });
    expect(await fetchPage(`events/${id}`)).toContain('Sat 12 Jun 2027, 09:00–17:00');
  });

  test.each([
    ['et-EE,et;q=0.9,en;q=0.8', 'Ava Amberlapis'],
    ['fi', 'Open in Amberlap'],
  ])('negotiates the language %s', async (language, expectedText) => {
    const { id } = await seeder.publishEvent();
    expect(await fetchPage(`events/${id}`, language)).toContain(expectedText);
  });

  test('gives the reason for a cancellation', async () => {
    const { id } = await seeder.cancelEvent(await seeder.publishEvent(), 'Flooded paddock');
    expect(await fetchPage(`events/${id}`)).toContain('Reason: Flooded paddock');
  });
});

describe('organizer page', () => {
  test('links to the contacts', async () => {
    const { id } = await seeder.publishOrganizer({
      phone: '+37121234567',
      socials: [{ url: 't.me/club' }],
    });
    const html = await fetchPage(`organizers/${id}`);
    expect(html).toContain('<a href="tel:+37121234567">+371 21 234 567</a>');
    expect(html).toContain('<a href="https://t.me/club">@club</a>');
  });

  test('lists only upcoming events', async () => {
    const { organizerId } = await seeder.publishEvent({ title: { en: 'Next round' } });
    await seeder.publishEvent({ title: { en: 'Last round' }, ...buildRelativeSchedule(-5) });
    const html = await fetchPage(`organizers/${organizerId}`);
    expect(html).toContain('Next round');
    expect(html).not.toContain('Last round');
  });
});

test('both pages escape the text of users', async () => {
  const organizer = await seeder.publishOrganizer({
    name: MARKUP_TEXT,
    description: { en: MARKUP_TEXT },
  });
  const event = await seeder.publishEvent({
    organizerId: organizer.id,
    title: { en: MARKUP_TEXT },
    info: { en: MARKUP_TEXT },
  });
  for (const path of [`events/${event.id}`, `organizers/${organizer.id}`]) {
    const html = await fetchPage(path);
    expect(html).toContain('<h1>&lt;b&gt;R&amp;D&lt;/b&gt; &quot;Cup&quot;; 1,2</h1>');
    expect(html).not.toContain('<b>');
  }
});

test('a truncated link gets an HTML page with status 404', async () => {
  await guest.get('/share/events/1234').expect(404, /<h1>Page not found<\/h1>/);
});
