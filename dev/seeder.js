// Creates data through the public API, so demo data and test fixtures obey every server rule.
import { buildLapTimeInput, buildRelativeSchedule } from './builders.js';
import { TEST_LOGINS } from './testLogins.js';

function buildFormData({ file, ...fields }) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  if (file) formData.append('file', new Blob([file]), 'image');
  return formData;
}

const fetchDevMail = async apiUrl => (await (await fetch(`${apiUrl}/dev/mail`)).json()).items;

/** `listMail` returns the sent `{ to, subject }`. A session is the `{ token, user }` of a sign-in. */
export async function createSeeder(apiUrl, listMail = fetchDevMail) {
  /** Returns the response body of `route` ("GET /me"), or throws for an error status. */
  async function callApi(session, route, body) {
    const [method, path] = route.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(session && { Authorization: `Bearer ${session.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  const listItems = async (session, path) => (await callApi(session, `GET ${path}`)).items;

  async function readSignInCode(email) {
    const messages = await listMail(apiUrl);
    return /\d{6}/.exec(messages.findLast(message => message.to === email).subject)[0];
  }

  let userCount = 0;

  async function signIn({ email = `user${++userCount}@example.test`, ...profile } = {}) {
    await callApi(null, 'POST /auth/code', { email });
    const code = await readSignInCode(email);
    const session = await callApi(null, 'POST /auth/verify', { email, code });
    return { ...session, user: await callApi(session, 'PATCH /me', profile) };
  }

  const moderator = await signIn({ email: TEST_LOGINS.moderator });
  const tracks = await listItems(null, '/tracks');
  const getTrack = name => tracks.find(track => track.name === name);

  const approveSubmission = ({ id }) => callApi(moderator, `POST /review/${id}/approve`);

  const rejectSubmission = ({ id }, reason = 'Check the details') =>
    callApi(moderator, `POST /review/${id}/reject`, { reason });

  /** Submits and approves, and returns the id of the published record. */
  const publishRecord = async (session, route, body) =>
    (await approveSubmission(await callApi(session, route, body))).targetId;

  /** With `organizerId`, the contributor is also a member of that organizer. */
  async function signInContributor({ organizerId, ...profile } = {}) {
    const session = await signIn(profile);
    const kind = organizerId ? 'organizer' : 'rider';
    await publishRecord(session, 'POST /applications', {
      kind,
      organizerId,
      reason: 'I help at events',
    });
    return { ...session, user: await callApi(session, 'GET /me') };
  }

  const getOrganizer = organizerId => callApi(null, `GET /organizers/${organizerId}`);

  const publishOrganizer = async fields =>
    getOrganizer(
      await publishRecord(moderator, 'POST /organizers', { name: 'Daugava Moto Club', ...fields }),
    );

  const editOrganizer = (organizer, changes) =>
    publishRecord(moderator, `PUT /organizers/${organizer.id}`, { ...organizer, ...changes }).then(
      getOrganizer,
    );

  const uploadLogo = async (session, organizer, file) =>
    (await callApi(session, `POST /organizers/${organizer.id}/logo`, buildFormData({ file }))).path;

  let defaultOrganizer;

  async function buildEventInput(fields = {}) {
    return {
      title: { en: 'Round 1' },
      type: 'race',
      trackId: getTrack('Biķernieku trase').id,
      organizerId: fields.organizerId ?? (await (defaultOrganizer ??= publishOrganizer())).id,
      classes: ['600cc'],
      ...buildRelativeSchedule(10),
      ...fields,
    };
  }

  const getEvent = eventId => callApi(null, `GET /events/${eventId}`);

  const submitEvent = async (session, fields) =>
    callApi(session, 'POST /events', await buildEventInput(fields));

  const publishEvent = async (fields, session = moderator) =>
    getEvent(await publishRecord(session, 'POST /events', await buildEventInput(fields)));

  const submitEventEdit = (session, event, changes) =>
    callApi(session, `PUT /events/${event.id}`, { ...event, ...changes });
  const editEvent = (event, changes) =>
    submitEventEdit(moderator, event, changes)
      .then(approveSubmission)
      .then(() => getEvent(event.id));

  /** `kind` is 'cancellation', 'reinstatement' or 'removal'. */
  const changeStatus = (event, kind, body) =>
    publishRecord(moderator, `POST /events/${event.id}/${kind}`, body);

  const cancelEvent = (event, reason = 'Track repairs') =>
    changeStatus(event, 'cancellation', { reason }).then(getEvent);

  const postponeEvent = (event, reason = 'Track repairs') =>
    changeStatus(event, 'cancellation', { reason, isPostponed: true }).then(getEvent);

  const reinstateEvent = (event, fields = {}) =>
    changeStatus(event, 'reinstatement', fields).then(getEvent);

  const removeEvent = (event, replacement) =>
    changeStatus(event, 'removal', { reason: 'Entered twice', replacementId: replacement?.id });

  const submitMedia = (session, fields) => callApi(session, 'POST /media', buildFormData(fields));

  return {
    moderator,
    callApi,
    listItems,
    readSignInCode,
    signIn,
    signInContributor,
    getTrack,
    approveSubmission,
    rejectSubmission,
    getOrganizer,
    publishOrganizer,
    editOrganizer,
    uploadLogo,
    buildEventInput,
    getEvent,
    submitEvent,
    publishEvent,
    submitEventEdit,
    editEvent,
    cancelEvent,
    postponeEvent,
    reinstateEvent,
    removeEvent,
    submitMedia,
    publishMedia: async fields => approveSubmission(await submitMedia(moderator, fields)),
    attendEvent: (session, event, body) =>
      callApi(session, `PUT /events/${event.id}/attendance`, body),
    followOrganizer: (session, organizerId) =>
      callApi(session, `PUT /organizers/${organizerId}/follow`),
    saveLapTime: (session, track, fields) =>
      callApi(session, `PUT /laptimes/${track.id}`, buildLapTimeInput(fields)),
  };
}
