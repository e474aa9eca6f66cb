import { CATALOG_COLLECTIONS } from '@amberlap/shared';
import fc from 'fast-check';
import { buildRelativeSchedule, getRelativeDate } from '../../../dev/builders.js';
import { listReminders } from '../../test/actions.js';
import {
  callServer,
  network,
  platform,
  resetFixture,
  seeder,
  storeSession,
} from '../../test/fixture.js';
import { startRuntime, terminateApp } from '../../test/renderApp.jsx';
import { selectAttendance } from '../data/slices/attendance.js';
import { selectEvents } from '../data/slices/catalog.js';
import { selectFollowedIds } from '../data/slices/session.js';
import { readCatalog } from '../data/storage/storedCatalog.js';
import { attendEvent, toggleRegistration, unattendEvent } from './attendance.js';
import { computeReminders } from './computeReminders.js';
import { setFollowing } from './following.js';

const fetchCatalog = () => seeder.callApi(null, 'GET /catalog');

// Titles are numbered and ids are random, so only an order by title is repeatable.
const pickEvent = (events, index) =>
  events.toSorted((a, b) => a.title.en - b.title.en)[index % events.length];

/** A random change may be one that the event's state does not allow. */
function ignoreRefusal(error) {
  if (!/returned (400|409)/.test(error.message)) throw error;
}

const changeServer = changeEvent => async (phone, index) => {
  const { events } = await fetchCatalog();
  if (events.length === 0) return;
  const parameters = { index, session: phone.session, otherEvent: pickEvent(events, index + 1) };
  await changeEvent(pickEvent(events, index), parameters).catch(ignoreRefusal);
};

const tapPhone =
  createThunk =>
  ({ runtime: { store } }, index) => {
    const event = pickEvent(selectEvents(store.getState()), index);
    if (event) store.dispatch(createThunk(event));
  };

async function restoreNetwork(phone) {
  network.restore();
  phone.releaseFunctions.splice(0).forEach(releaseResponses => releaseResponses());
  await Promise.all(phone.synchronizations.splice(0));
}

const STEPS = {
  publish: (phone, index) =>
    seeder.publishEvent({
      title: { en: String((phone.eventCount += 1)) },
      ...buildRelativeSchedule(20 + index),
      registrationDeadline: index % 2 ? getRelativeDate(15) : null,
    }),
  edit: changeServer((event, { index }) =>
    seeder.editEvent(event, buildRelativeSchedule(30 + index)),
  ),
  cancel: changeServer(event => seeder.cancelEvent(event)),
  postpone: changeServer(event => seeder.postponeEvent(event)),
  reinstate: changeServer((event, { index }) =>
    seeder.reinstateEvent(event, buildRelativeSchedule(40 + index)),
  ),
  remove: changeServer((event, { otherEvent }) => seeder.removeEvent(event, otherEvent)),
  attendOnOtherPhone: changeServer((event, { session }) => seeder.attendEvent(session, event)),

  attend: tapPhone(attendEvent),
  unattend: tapPhone(event => unattendEvent(event.id, {})),
  register: tapPhone(event => toggleRegistration(event.id)),
  follow: tapPhone(event => setFollowing(event.organizerId, true)),
  unfollow: tapPhone(event => setFollowing(event.organizerId, false)),

  async synchronize({ runtime, synchronizations, releaseFunctions }) {
    synchronizations.push(runtime.synchronizeDevice());
    if (releaseFunctions.length === 0) await synchronizations.at(-1);
  },
  async restart(phone) {
    terminateApp();
    await network.waitForServer();
    Object.assign(phone, { runtime: startRuntime(platform), synchronizations: [] });
    await phone.runtime.ready;
  },
  loseResponses: () => network.loseResponses(/./),
  delayResponses: phone => phone.releaseFunctions.push(network.holdResponses(/./)),
  restoreNetwork,

  createBackup: () => callServer('createBackup'),
  async restoreBackup(phone) {
    network.disconnect();
    await network.waitForServer();
    await callServer('restoreBackup');
    await restoreNetwork(phone);
  },
};

async function startPhone() {
  await resetFixture();
  const phone = { session: await seeder.signIn(), eventCount: 0, releaseFunctions: [] };
  await storeSession(phone.session);
  const initialSteps = [
    'publish',
    'publish',
    'attendOnOtherPhone',
    'createBackup',
    'restart',
    'synchronize',
  ];
  for (const [index, name] of initialSteps.entries()) await STEPS[name](phone, index);
  return phone;
}

const indexRecords = catalog =>
  CATALOG_COLLECTIONS.map(name =>
    Object.fromEntries(catalog[name].map(record => [record.id, record])),
  );

const listIds = reminders => reminders.map(({ id }) => id).sort();

async function readServerState(session) {
  const catalog = await fetchCatalog();
  const items = await seeder.listItems(session, '/me/attendance');
  const marks = Object.fromEntries(items.map(item => [item.eventId, item.isRegistered]));
  const attendedEvents = catalog.events.filter(({ id }) => id in marks);
  return {
    catalog: indexRecords(catalog),
    storedCatalog: indexRecords(catalog),
    attendance: marks,
    followedIds: (await seeder.callApi(session, 'GET /me')).followedOrganizerIds,
    reminderIds: listIds(
      computeReminders(attendedEvents, {
        now: Date.now(),
        timeZone: platform.device.timeZone,
        marks,
      }),
    ),
  };
}

const readPhoneState = async state => ({
  catalog: CATALOG_COLLECTIONS.map(name => state.catalog[name].entities),
  storedCatalog: indexRecords(await readCatalog(platform.storage)),
  attendance: selectAttendance(state),
  followedIds: selectFollowedIds(state),
  reminderIds: listIds(listReminders()),
});

test("after any steps and one synchronization, the phone's state equals the server's", async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5));

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async steps => {
      const phone = await startPhone();
      for (const [name, index] of steps) await STEPS[name](phone, index);
      await restoreNetwork(phone);

      await phone.runtime.synchronizeDevice();

      expect(await readPhoneState(phone.runtime.store.getState())).toEqual(
        await readServerState(phone.session),
      );
    }),
    { numRuns: 40, unbiased: true },
  );
});
