// `npm run screenshots`: writes build/screenshots/<variant>/<screen>.png. SCREENS is an optional
// pattern that selects screens by name.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getEventState } from '@amberlap/shared';
import { expect } from '@playwright/test';
import { insertDemoData } from '../../dev/demo/insertDemoData.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { test } from '../support/fixtures.js';
import { listScreens } from './screens.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/screenshots', import.meta.url));
const LONG_SCREEN_HEIGHT = 1900;
const SCREEN_PATTERN = new RegExp(process.env.SCREENS ?? '');

async function loadTranslator(locale) {
  const url = new URL(`../../app/src/i18n/locales/${locale.slice(0, 2)}.json`, import.meta.url);
  const translations = JSON.parse(await readFile(url, 'utf8'));
  return key => key.split('.').reduce((group, name) => group[name], translations);
}

async function findDemoLinks(seeder, apiUrl) {
  const events = await seeder.listItems(null, '/events?from=2000-01-01');
  const organizers = await seeder.listItems(null, '/organizers');
  const findEventLink = isMatch => `${apiUrl}/share/events/${events.find(isMatch).id}`;
  const findOrganizerLink = isMatch => `${apiUrl}/share/organizers/${organizers.find(isMatch).id}`;
  return {
    upcomingEvent: findEventLink(event => event.title.en === 'Amber Cup, round 3'),
    pastEvent: findEventLink(event => event.photoCount > 0),
    seriesEvent: findEventLink(event => event.seriesId),
    cancelledEvent: findEventLink(event => getEventState(event).name === 'cancelled'),
    postponedEvent: findEventLink(event => event.isPostponed),
    site: apiUrl,
    organizer: findOrganizerLink(organizer => organizer.phone),
    emptyOrganizer: findOrganizerLink(organizer => !organizer.country),
  };
}

/** Waits until nothing is loading and two consecutive screenshots are the same. */
async function waitUntilStable(page) {
  let previousImage = Buffer.alloc(0);
  async function isStable() {
    const image = await page.screenshot();
    const isUnchanged = image.equals(previousImage);
    previousImage = image;
    return isUnchanged && (await page.getByRole('progressbar').count()) === 0;
  }
  await expect.poll(isStable, { intervals: [400] }).toBe(true);
}

test('capture every screen', async ({ server, seeder, openPhone, locale }, { project }) => {
  await insertDemoData(seeder);
  const links = await findDemoLinks(seeder, server.apiUrl);
  const sessions = {};
  for (const [login, email] of Object.entries(TEST_LOGINS))
    sessions[login] = await seeder.signIn({ email });

  sessions.expired = { ...sessions.rider, token: 'expired' };

  const screens = Object.entries(listScreens(await loadTranslator(locale), links));
  for (const [name, { login, link, pageUrl, isOffline, isLong, steps = [] }] of screens) {
    if (!SCREEN_PATTERN.test(name)) continue;

    const { page, getByRole } = await openPhone({ session: sessions[login], link });
    if (isLong) await page.setViewportSize({ ...page.viewportSize(), height: LONG_SCREEN_HEIGHT });
    if (pageUrl) await page.goto(pageUrl);
    await waitUntilStable(page);
    if (isOffline) {
      await page.context().setOffline(true);
      // The app synchronizes on foreground, and so notices the missing network.
      await page.dispatchEvent('body', 'visibilitychange');
    }
    for (const [role, controlName, text] of steps) {
      const control = getByRole(role, controlName);
      await (text ? control.fill(text) : control.click());
    }
    await waitUntilStable(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png` });
    await page.close();
  }
});
