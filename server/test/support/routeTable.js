import { buildLapTimeInput } from '../../../dev/builders.js';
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
      'GET /health': {},
      'GET /.well-known/apple-app-site-association': {},
      'GET /.well-known/assetlinks.json': {},
      'POST /auth/verify': {
        body: { email, code: await seeder.readSignInCode(email), language: 'lv' },
      },
      'POST /auth/code': { body: { email, language: 'lv' } },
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
        body: { displayName: 'Rider 46', language: 'et', notifyPrefs: { media: false } },
      },
      'PUT /me/push': { body: { token: 'device-token' } },
      'GET /me/push/messages': {},
      'POST /me/push/acknowledgements': { body: { messageIds: [event.id] } },
      'DELETE /me/push': {},
      'PUT /events/:id/attendance': { params: eventParams },
      'DELETE /events/:id/attendance': { params: eventParams },
      'GET /users/:id/attendance': { params: { id: owner.user.id } },
      'PUT /laptimes/:trackId': { params: { trackId }, body: buildLapTimeInput() },
      'GET /me/laptimes': {},
      'DELETE /laptimes/:trackId': { params: { trackId } },
      'DELETE /submissions/:id': { params: { id: (await submitApplication(owner)).id } },
      'POST /applications': {
        body: { kind: 'organizer', organizerId, organizerName: 'Club', ...reason },
      },
      'GET /me/submissions': {},
    },
    contributor: {
      'POST /events': { body: { ...event, isDraft: true } },
      'POST /organizers': { body: { name: 'Club' } },
      'POST /media': { body: { eventId: event.id, kind: 'photo', url: '' }, file: JPEG_FILE },
    },
    member: {
      'PUT /events/:id': { params: eventParams, body: { ...event, baseRevision: 0 } },
      'POST /events/:id/cancellation': { params: eventParams, body: reason },
      'PUT /organizers/:id': {
        params: organizerParams,
        body: { ...(await seeder.getOrganizer(organizerId)), baseRevision: 0 },
      },
      'POST /organizers/:id/logo': { params: organizerParams, file: JPEG_FILE },
    },
    moderator: {
      'GET /review': {},
      'POST /review/:id/approve': {
        params: { id: (await submitApplication(await seeder.signIn())).id },
      },
      'POST /review/:id/reject': {
        params: { id: (await submitApplication(await seeder.signIn())).id },
        body: reason,
      },
      'POST /tracks': { body: track },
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
