import { getYear, toInstant } from '@amberlap/shared';
import { buildRelativeSchedule, getRelativeDate } from '../builders.js';
import { TEST_LOGINS } from '../testLogins.js';
import { DEMO_EVENTS } from './events.js';
import { renderDemoLogo, renderDemoPhoto } from './images.js';
import { DEMO_ORGANIZERS } from './organizers.js';

const RACE_NUMBERS = [7, 12, 19, 23, 31, 38, 44, 52, 65, 71, 88, 96];
const BIKES = [
  { bike: 'BMW S 1000 RR', class: '1000cc' },
  { bike: 'Yamaha R6', class: '600cc' },
  { bike: 'Honda CBR600RR', class: '600cc' },
];
const FASTEST_LAPS_MS = { 'Nemuno žiedas': 75_310, 'Porsche Ring': 77_840, 'Tor Poznań': 96_120 };

function buildTrackSchedule(days, times, { timeZone }) {
  const [start, end] = days.map((dayOffset, index) =>
    toInstant(getRelativeDate(dayOffset), times[index], timeZone),
  );
  return { start, end };
}

async function findOrCreateCup(seeder, season) {
  const championships = await seeder.listItems(null, '/championships');
  return (
    championships.find(championship => championship.season === season) ??
    seeder.callApi(seeder.moderator, 'POST /championships', { name: 'Amber Cup', season })
  );
}

async function insertMedia(seeder, eventId, { hasGallery, hasLivestream }) {
  if (hasLivestream)
    await seeder.publishMedia({ eventId, kind: 'livestream', url: 'live.example/amber' });
  if (!hasGallery) return;

  await seeder.publishMedia({ eventId, kind: 'result', url: 'timing.example/amber-cup' });
  await seeder.publishMedia({ eventId, kind: 'video', url: 'video.example/highlights' });
  for (const index of [0, 1, 2, 3]) {
    await seeder.publishMedia({ eventId, kind: 'photo', file: await renderDemoPhoto(index) });
  }
}

async function insertEvent(seeder, demoEvent, organizer, attendees) {
  const { days, movedToDays, additionalDays, deadlineDay, times = ['09:00', '18:00'] } = demoEvent;
  const { isCupRound, changeNote, cancellationReason, postponementReason } = demoEvent;
  const track = seeder.getTrack(demoEvent.track);
  const cup = isCupRound && (await findOrCreateCup(seeder, getYear(getRelativeDate(days[0]))));
  // Past events cannot be attended, so they are published for tomorrow and then moved.
  const isPast = days[1] < 0;
  const finalDays = isPast ? days : movedToDays;

  const event = await seeder.publishEvent({
    classes: ['1000cc', '600cc'],
    ...demoEvent,
    ...buildTrackSchedule(isPast ? [1, 1] : days, times, track),
    additionalDates: additionalDays?.map(getRelativeDate),
    registrationDeadline: deadlineDay && getRelativeDate(deadlineDay),
    trackId: track.id,
    organizerId: organizer.id,
    championshipIds: cup ? [cup.id] : [],
    registrationUrls: organizer.website ? [`${organizer.website}register`] : [],
  });
  await Promise.all(attendees.map(session => seeder.attendEvent(session, event)));
  await insertMedia(seeder, event.id, demoEvent);
  if (finalDays) await seeder.editEvent(event, buildTrackSchedule(finalDays, times, track));
  if (changeNote) await seeder.editEvent(event, { changeNote });
  if (postponementReason) await seeder.postponeEvent(event, postponementReason);
  if (cancellationReason) await seeder.cancelEvent(event, cancellationReason);
  return event;
}

async function insertLapTimes(seeder, riders) {
  for (const [trackIndex, [trackName, fastestMs]] of Object.entries(FASTEST_LAPS_MS).entries()) {
    for (const [rank, session] of riders.slice(trackIndex, 5).entries()) {
      const lapTime = {
        ...BIKES[rank % BIKES.length],
        timeMs: fastestMs + rank * 1447,
        setOn: getRelativeDate(-5 - rank * 9),
      };
      await seeder.saveLapTime(session, seeder.getTrack(trackName), lapTime);
    }
  }
}

/** Leaves a submission of each status for the organizer login, and a queue for the moderator. */
async function insertSubmissions(seeder, { organizer, event, applicant }) {
  const organizerId = organizer.id;
  const member = await seeder.signInContributor({ email: TEST_LOGINS.organizer, organizerId });
  const submitEvent = (title, fields) =>
    seeder.submitEvent(member, { organizerId, title: { en: title }, ...fields });

  await seeder.rejectSubmission(
    await submitEvent('Night race'),
    'The track closes at 21:00. Check the times.',
  );
  await submitEvent('Season closing ride', { type: 'training', isDraft: true });
  await submitEvent('Morning track session', {
    type: 'training',
    ...buildRelativeSchedule(11),
    additionalDates: [18, 25, 32].map(getRelativeDate),
  });
  const info = { ...event.info, en: event.info.en.replace('08:00', '07:30') };
  await seeder.submitEventEdit(member, event, { info, priceAmount: 180 });
  await seeder.callApi(member, `PUT /organizers/${organizerId}`, {
    ...organizer,
    email: 'office@daugava-moto.example',
    logoPath: await seeder.uploadLogo(member, organizer, await renderDemoLogo('#7a1626')),
  });
  await seeder.callApi(applicant, 'POST /applications', {
    kind: 'team',
    reason: 'We photograph every Amber Cup round.',
  });
}

export async function insertDemoData(seeder) {
  const organizers = {};
  for (const [key, fields] of Object.entries(DEMO_ORGANIZERS))
    organizers[key] = await seeder.publishOrganizer(fields);
  const logoPath = await seeder.uploadLogo(
    seeder.moderator,
    organizers.zaibo,
    await renderDemoLogo('#1f3a8a'),
  );
  await seeder.editOrganizer(organizers.zaibo, { logoPath });

  // Emails are off while events are moved into place.
  const notifyPrefs = { changes: false };
  const testRider = await seeder.signIn({
    email: TEST_LOGINS.rider,
    displayName: 'Rider 27',
    notifyPrefs,
  });
  const riders = await Promise.all(
    RACE_NUMBERS.map(number => seeder.signIn({ displayName: `Rider ${number}`, notifyPrefs })),
  );

  const events = [];
  for (const [index, demoEvent] of DEMO_EVENTS.entries()) {
    const attendees = [
      ...riders.slice((index * 7) % 10),
      ...(demoEvent.isAttended ? [testRider] : []),
    ];
    events.push(await insertEvent(seeder, demoEvent, organizers[demoEvent.organizer], attendees));
  }
  await seeder.callApi(testRider, 'PATCH /me', { notifyPrefs: { changes: true } });
  await seeder.followOrganizer(testRider, organizers.zaibo.id);
  await insertLapTimes(seeder, riders.toSpliced(2, 0, testRider));
  await insertSubmissions(seeder, {
    organizer: organizers.daugava,
    event: events.at(-1),
    applicant: riders[0],
  });
}
