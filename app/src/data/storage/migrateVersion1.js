// Version 1 stored each query's last response under "query:endpointName(argument)".
import { matchLanguage } from '@amberlap/shared';
import { createValueWriter, readValues } from './jsonStorage.js';
import { splitIntoBuckets } from './storedCatalog.js';
import { buildUnknownUser } from './storedState.js';

const VALUE_KEYS = ['language', 'lastResponseAt', 'session', 'attendance', 'calendarEntries'];
const QUERY_KEY_PATTERN = /^query:\w+\((.*)\)$/;

// The fields that a summary, or any record of version 1, lacks. No cursor is stored, so a snapshot
// replaces these records at the first synchronization.
const EVENT_DEFAULTS = {
  isPostponed: false,
  cancellationReason: null,
  championshipIds: [],
  seriesId: null,
  isMinimumPrice: false,
  info: {},
  registrationDeadline: null,
  changeNote: null,
  changeNoteAt: null,
  previousStart: null,
  previousEnd: null,
  previousTimeZone: null,
  previousTrackId: null,
};
const ORGANIZER_DEFAULTS = { description: {}, contacts: [], socials: [] };
const EMBEDDED_KEYS = [
  'track',
  'organizer',
  'championships',
  'media',
  'previousTrack',
  'attendeeCount',
];

/** By endpoint of version 1, the query that replaces it and the conversion of its result. */
const QUERY_CONVERSIONS = {
  getEvent: ['getEventExtras', ({ revision, media }) => ({ revision, media })],
  getTrack: ['getTrackExtras', ({ leaderboard }) => ({ leaderboard })],
  getStatistics: ['getStatistics', statistics => statistics],
  getOwnLapTimes: ['getOwnLapTimes', items => items.map(item => ({ ...item, rank: null }))],
  getOwnSubmissions: [
    'getOwnSubmissions',
    items =>
      items.map(item => ({ ...item, changedFields: [], conflictingFields: [], seriesDates: [] })),
  ],
};

/** Lists the stored responses as `{ endpointName, argument, data, receivedAt }`, oldest first. */
function listResponses(values) {
  return Object.keys(values)
    .filter(key => QUERY_KEY_PATTERN.test(key) && values[key])
    .map(key => {
      const [, argumentText] = QUERY_KEY_PATTERN.exec(key);
      return {
        ...values[key],
        argument: argumentText === 'undefined' ? undefined : JSON.parse(argumentText),
      };
    })
    .sort((a, b) => a.receivedAt - b.receivedAt);
}

const listData = (responses, ...endpointNames) =>
  responses
    .filter(({ endpointName }) => endpointNames.includes(endpointName))
    .flatMap(({ data }) => data);

/** Merges the copies of each record. A field comes from the highest revision that has it. */
function mergeCopies(copies, defaults) {
  const records = new Map();
  for (const copy of [...copies].sort((a, b) => (a.revision ?? -1) - (b.revision ?? -1))) {
    records.set(copy.id, { ...defaults, ...records.get(copy.id), ...copy });
  }
  return [...records.values()];
}

function convertEvent(event) {
  const fields = Object.entries(event).filter(([key]) => !EMBEDDED_KEYS.includes(key));
  const durationMs = Date.parse(event.end) - Date.parse(event.start);
  return {
    ...Object.fromEntries(fields),
    ...(event.previousStart && {
      previousEnd: new Date(Date.parse(event.previousStart) + durationMs).toISOString(),
      previousTimeZone: (event.previousTrack ?? event.track).timeZone,
    }),
  };
}

function convertCatalog(responses, attendanceChanges) {
  const lists = listData(responses, 'getEvents');
  const fullEvents = [
    ...attendanceChanges.map(change => change.event),
    ...listData(responses, 'getEvent', 'getAttendedEvents'),
  ];
  const tracks = [
    ...fullEvents.flatMap(event => [event.track, event.previousTrack].filter(Boolean)),
    ...lists.flatMap(list => Object.values(list.tracks)),
    ...listData(responses, 'getTracks', 'getTrack').map(track => ({
      ...track,
      leaderboard: undefined,
    })),
  ];
  const organizers = [
    ...fullEvents.map(event => event.organizer),
    ...lists.flatMap(list => Object.values(list.organizers)),
    ...listData(responses, 'getOrganizers', 'getOrganizer'),
  ];
  const events = [...lists.flatMap(list => list.items), ...fullEvents];
  const upcomingList = responses.find(
    ({ endpointName, argument }) => endpointName === 'getEvents' && !argument,
  );
  return {
    ...splitIntoBuckets(mergeCopies(events, EVENT_DEFAULTS).map(convertEvent)),
    tracks: mergeCopies(tracks),
    organizers: mergeCopies(organizers, ORGANIZER_DEFAULTS),
    championships: listData(responses, 'getChampionships'),
    catalogPosition: { cursor: null, synchronizedAt: upcomingList?.receivedAt },
  };
}

/** `changes` were confirmed after the attendance list was received. */
function convertAttendance(responses, changes) {
  if (!responses.some(({ endpointName }) => endpointName === 'getAttendedEvents')) return null;

  const marks = Object.fromEntries(
    listData(responses, 'getAttendedEvents').map(({ id }) => [id, false]),
  );
  for (const { event, isAttending } of changes) {
    if (isAttending) marks[event.id] = false;
    else delete marks[event.id];
  }
  return marks;
}

function convertQueries(responses) {
  const entries = Object.entries(QUERY_CONVERSIONS).map(
    ([oldName, [endpointName, convertData]]) => [
      `results:${endpointName}`,
      responses
        .filter(response => response.endpointName === oldName)
        .map(({ argument, data }) => ({ endpointName, arg: argument, value: convertData(data) })),
    ],
  );
  return Object.fromEntries(entries);
}

export async function migrateVersion1({ storage, device }) {
  const keys = (await storage.getAllKeys()).filter(
    key => VALUE_KEYS.includes(key) || QUERY_KEY_PATTERN.test(key),
  );
  if (keys.length === 0) return;

  const values = await readValues(storage, keys);
  const { language, session, attendance, calendarEntries } = values;
  const responses = listResponses(values);
  const changes = Object.values(attendance?.changes ?? {});
  const user = session?.expiredUserId
    ? buildUnknownUser(session.expiredUserId)
    : (session?.user ?? null);
  const links = Object.entries(calendarEntries ?? {}).map(([eventId, { entryId }]) => [
    eventId,
    { entryId },
  ]);
  // Version 1 also stored the device's language as if the user had chosen it.
  const isChosen = language !== matchLanguage(device.getLanguageCodes());

  await createValueWriter(storage).writeValues({
    token: session?.token ?? null,
    user,
    account: { userId: user?.id, attendance: convertAttendance(responses, changes) },
    settings: { language, chosenLanguage: isChosen ? language : null },
    calendarLinks: { links: Object.fromEntries(links) },
    ...convertCatalog(responses, changes),
    ...convertQueries(responses),
  });
  await storage.multiRemove(keys);
}
