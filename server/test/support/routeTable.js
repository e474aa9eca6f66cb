import { randomUUID } from 'node:crypto';
import { buildLapTimeInput, getRelativeDate } from '../../../dev/builders.js';
import { createClient, seeder } from './fixture.js';
import { JPEG_FILE } from './images.js';

/** In ascending order of permission. */
export const ACTORS = ['guest', 'rider', 'contributor', 'member', 'moderator'];

const submitApplication = session =>
  seeder.callApi(session, 'POST /applications', { kind: 'team', reason: 'We race' });

/**
 * Signs in as `actor` and lists a valid request for every route, as `{ route, minimumActor, session,
 * params, query, body, file }`. Requests that end the session come last.
 */
export async function buildRouteTable(actor) {
  const event = await seeder.publishEvent();
  const { organizerId, trackId } = event;
  const track = seeder.getTrack(event.track.name);
  const media = await seeder.publishMedia({ eventId: event.id, kind: 'photo', file: JPEG_FILE });
  const otherRider = await seeder.signIn();
  const cancelledEvent = await seeder.cancelEvent(await seeder.publishEvent());
  const emptyOrganizer = await seeder.publishOrganizer({ name: 'Zemgale Riders' });
  const championship = { name: 'Gulf Trophy', season: 2027 };
  const { id: championshipId } = await seeder.callApi(
    seeder.moderator,
    'POST /championships',
    championship,
  );

  const signInActor = {
    guest: () => null,
    rider: () => seeder.signIn(),
    contributor: () => seeder.signInContributor(),
    member: () => seeder.signInContributor({ organizerId }),
    moderator: () => seeder.moderator,
  }[actor];
  const session = await signInActor();
  const owner = session ?? otherRider;
  const email = 'new@example.test';
  await seeder.callApi(null, 'POST /auth/code', { email });

  const eventParams = { id: event.id };
  const organizerParams = { id: organizerId };
  const reason = { reason: 'Weather' };
  const groups = {
    guest: {
      'GET /': {},
      'GET /privacy': { query: { language: 'lv' } },
      'GET /terms': {},
      'GET /support': {},
      'GET /operator': {},
      'GET /catalog': { query: { cursor: event.id } },
      'GET /attendee-counts': { query: { from: '2027-01-01' } },
      'GET /share/organizers/:id/preview.jpg': { params: organizerParams },
      'GET /health': {},
      'GET /.well-known/apple-app-site-association': {},
      'GET /.well-known/assetlinks.json': {},
      'POST /auth/verify': {
        body: { email, code: await seeder.readSignInCode(email), language: 'lv' },
      },
      'POST /auth/code': { body: { email, language: 'lv', requestId: randomUUID() } },
      'GET /events': {
        query: {
          from: '2027-01-01',
          to: '2027-12-31',
          organizerId,
          trackId,
          limit: 5,
          cursor: undefined,
        },
      },
      'GET /events/:id': { params: eventParams },
      'GET /organizers': {},
      'GET /organizers/:id': { params: organizerParams },
      'GET /organizers/:id/calendar.ics': { params: organizerParams, query: { language: 'lt' } },
      'GET /tracks': {},
      'GET /tracks/:id': { params: { id: trackId } },
      'GET /championships': {},
      'GET /stats': { query: { season: 2027 } },
      'GET /files/:fileName': { params: { fileName: media.payload.path.replace('/files/', '') } },
      'GET /share/events/:id': { params: eventParams },
      'GET /share/organizers/:id': { params: organizerParams },
    },
    rider: {
      'GET /me': {},
      'PATCH /me': {
        body: {
          displayName: 'Rider 46',
          language: 'et',
          notifyPrefs: { media: false },
          notificationScope: 'all',
        },
      },
      'PUT /me/push': { body: { token: 'device-token' } },
      'GET /me/push/messages': {},
      'POST /me/push/acknowledgements': { body: { messageIds: [event.id] } },
      'DELETE /me/push': {},
      'PUT /organizers/:id/follow': { params: organizerParams },
      'DELETE /organizers/:id/follow': { params: organizerParams },
      'PUT /events/:id/attendance': { params: eventParams, body: { isRegistered: true } },
      'GET /me/attendance': {},
      'DELETE /events/:id/attendance': { params: eventParams },
      'GET /users/:id/attendance': { params: { id: owner.user.id } },
      'PUT /laptimes/:trackId': { params: { trackId }, body: buildLapTimeInput() },
      'GET /me/laptimes': {},
      'DELETE /laptimes/:trackId': { params: { trackId } },
      'DELETE /submissions/:id': { params: { id: (await submitApplication(owner)).id } },
      'POST /applications': {
        body: { kind: 'organizer', organizerId, organizerName: 'Club', ...reason },
      },
      'GET /me/submissions': { query: { limit: 5, cursor: undefined } },
    },
    contributor: {
      'POST /events': {
        body: {
          ...event,
          isDraft: false,
          targetId: randomUUID(),
          additionalDates: [getRelativeDate(17)],
        },
      },
      'POST /organizers': { body: { name: 'Club', targetId: randomUUID() } },
      'POST /tracks/proposals': { body: { ...track, name: 'Proposed circuit' } },
      'POST /championships/proposals': { body: { name: 'Proposed cup', season: 2027 } },
      'POST /media': {
        body: {
          eventId: event.id,
          kind: 'photo',
          url: '',
          caption: 'Start',
          targetId: randomUUID(),
        },
        file: JPEG_FILE,
      },
    },
    member: {
      'PUT /events/:id': {
        params: eventParams,
        body: { ...event, baseRevision: 0, changeNote: 'Gate 2', shouldApplyToSeries: true },
      },
      'POST /events/:id/cancellation': {
        params: eventParams,
        body: { ...reason, isPostponed: true },
      },
      'POST /events/:id/removal': { params: eventParams, body: { ...reason, replacementId: null } },
      'POST /events/:id/reinstatement': {
        params: { id: cancelledEvent.id },
        body: { start: event.start, end: event.end, trackId, registrationDeadline: null },
      },
      'GET /organizers/:id/pending-changes': { params: organizerParams },
      'GET /organizers/:id/members': { params: organizerParams },
      'DELETE /organizers/:id/members/:userId': {
        params: { id: organizerId, userId: otherRider.user.id },
      },
      'PUT /organizers/:id': {
        params: organizerParams,
        body: { ...(await seeder.getOrganizer(organizerId)), country: 'LV', baseRevision: 0 },
      },
      'POST /organizers/:id/logo': { params: organizerParams, file: JPEG_FILE },
    },
    moderator: {
      'GET /review': { query: { limit: 5, cursor: undefined } },
      'PUT /users/:id/suspension': { params: { id: otherRider.user.id } },
      'GET /suspensions': {},
      'DELETE /users/:id/suspension': { params: { id: otherRider.user.id } },
      'PUT /championships/:id': { params: { id: championshipId }, body: championship },
      'DELETE /championships/:id': { params: { id: championshipId } },
      'DELETE /organizers/:id': { params: { id: emptyOrganizer.id } },
      'DELETE /tracks/:id': { params: { id: seeder.getTrack('KymiRing').id } },
      'POST /review/:id/approve': {
        params: { id: (await submitApplication(await seeder.signIn())).id },
      },
      'POST /review/:id/reject': {
        params: { id: (await submitApplication(await seeder.signIn())).id },
        body: reason,
      },
      'POST /tracks': { body: { ...track, name: 'New circuit' } },
      'PUT /tracks/:id': { params: { id: trackId }, body: track },
      'POST /championships': { body: { name: 'Amber Cup', season: 2027 } },
      'DELETE /media/:id': { params: { id: media.targetId } },
      'DELETE /laptimes/:trackId/:userId': { params: { trackId, userId: otherRider.user.id } },
    },
  };
  const secondSession = session && (await seeder.signIn({ email: session.user.email }));
  return [
    ...Object.entries(groups).flatMap(([minimumActor, routes]) =>
      Object.entries(routes).map(([route, request]) => ({
        route,
        minimumActor,
        session,
        ...request,
      })),
    ),
    { route: 'DELETE /auth/session', minimumActor: 'rider', session: secondSession },
    { route: 'DELETE /me', minimumActor: 'rider', session },
  ];
}

/** Sends an entry of buildRouteTable. */
export function sendRequest({ route, session, params, query, body, file }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
  const request = createClient(session)[method.toLowerCase()](path).query(query);
  return file ? request.field(body ?? {}).attach('file', file, 'image.jpg') : request.send(body);
}
