import { addDays, LANGUAGES } from '@amberlap/shared';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import { guest, MARKUP_TEXT, seeder, server } from './support/fixture.js';
import { JPEG_FILE } from './support/images.js';

const fetchPage = async (path, language = 'en') =>
  (
    await guest
      .get(`/share/${path}`)
      .set('Accept-Language', language)
      .expect('Content-Type', /html/)
  ).text;

describe('event page', () => {
  test('has link-preview tags', async () => {
    const event = await seeder.publishEvent(buildSchedule('2099-06-12'));
    const html = await fetchPage(`events/${event.id}`);
    expect(html).toContain('<meta property="og:title" content="Round 1">');
    expect(html).toContain(
      '<meta property="og:description" content="12 Jun 2099 · Biķernieku trase">',
    );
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

  test('says that a past event has finished', async () => {
    const { id } = await seeder.publishEvent(buildRelativeSchedule(-3));
    expect(await fetchPage(`events/${id}`)).toContain('This event has finished');
  });

  test('states the entry deadline', async () => {
    const { id } = await seeder.publishEvent({
      ...buildSchedule('2099-06-12'),
      registrationDeadline: '2099-06-07',
    });
    expect(await fetchPage(`events/${id}`)).toContain('Sun 7 Jun 2099<small>Entries close</small>');
  });

  test('links to results by their caption', async () => {
    const { id } = await seeder.publishEvent();
    await seeder.publishMedia({
      eventId: id,
      kind: 'result',
      url: 'timing.example',
      caption: 'Race 1',
    });
    expect(await fetchPage(`events/${id}`)).toContain(
      '<a href="https://timing.example/">Race 1</a>',
    );
  });

  test('shows the thumbnails of photos', async () => {
    const { id } = await seeder.publishEvent();
    const { payload } = await seeder.publishMedia({ eventId: id, kind: 'photo', file: JPEG_FILE });
    expect(await fetchPage(`events/${id}`)).toContain(`<img src="${payload.thumbnailPath}"`);
  });

  test('makes only the addresses in the information into links', async () => {
    const { id } = await seeder.publishEvent({ info: { en: '<i>Rules</i>: club.example/rules.' } });
    expect(await fetchPage(`events/${id}`)).toContain(
      '&lt;i&gt;Rules&lt;/i&gt;: <a href="https://club.example/rules">club.example/rules</a>.',
    );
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

  test('lists who to ask, with a translated role', async () => {
    const { id } = await seeder.publishOrganizer({
      contacts: [{ role: 'timing', email: 'laps@club.test' }],
    });
    expect(await fetchPage(`organizers/${id}`, 'et')).toContain(
      '<a href="mailto:laps@club.test">laps@club.test</a><small>Ajavõtt</small>',
    );
  });

  test('links to the calendar subscription', async () => {
    const { id } = await seeder.publishOrganizer();
    expect(await fetchPage(`organizers/${id}`)).toMatch(
      new RegExp(`"webcal://.*/organizers/${id}/calendar.ics`),
    );
  });

  test('links to a configured store', async () => {
    server.config.playStoreUrl = 'https://store.example/amberlap';
    onTestFinished(() => delete server.config.playStoreUrl);
    const { id } = await seeder.publishOrganizer();
    expect(await fetchPage(`organizers/${id}`)).toContain(
      '<a href="https://store.example/amberlap">Google Play</a>',
    );
  });

  test('lists more than 50 upcoming events', async () => {
    const additionalDates = Array.from({ length: 51 }, (_, index) => addDays('2099-01-01', index));
    const { organizerId } = await seeder.publishEvent({ additionalDates });
    expect((await fetchPage(`organizers/${organizerId}`)).match(/\/share\/events\//g)).toHaveLength(
      52,
    );
  });

  test.each([true, false])('has a JPEG preview image when hasLogo is %s', async hasLogo => {
    const organizer = await seeder.publishOrganizer();
    if (hasLogo) {
      await seeder.editOrganizer(organizer, {
        logoPath: await seeder.uploadLogo(seeder.moderator, organizer, JPEG_FILE),
      });
    }
    const [, imageUrl] = /og:image" content="(.*)"/.exec(
      await fetchPage(`organizers/${organizer.id}`),
    );
    const { body } = await guest
      .get(new URL(imageUrl).pathname)
      .expect('Content-Type', 'image/jpeg');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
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

test.each(['/share/events/1234', '/share/eve'])(
  'the truncated link %s gets an HTML 404',
  async path => {
    await guest.get(path).expect(404, /<h1>Page not found<\/h1>/);
  },
);

test('a database failure gives an HTML 503', async () => {
  const { id } = await seeder.publishEvent();
  const querySpy = vi
    .spyOn(server.pool, 'query')
    .mockRejectedValue(new Error('connection refused'));
  onTestFinished(() => querySpy.mockRestore());
  await guest.get(`/share/events/${id}`).expect(503, /<h1>This page isn/);
});

describe.each(['/', '/privacy', '/terms', '/support'])('the site page %s', path => {
  test.each(LANGUAGES)('names the operator in %s', async language => {
    const { text } = await guest.get(path).set('Accept-Language', language).expect(200);
    expect(text).toMatch(
      new RegExp(`<html lang="${language}">.*href="mailto:amberlap@example.test"`, 's'),
    );
  });
});
