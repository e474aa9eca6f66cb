// Writes whose effect the next screen must show without waiting for another read.
import { api, callMutation } from '../data/api/api.js';
import { isReplacedBy } from '../rules/submissions.js';
import { synchronizeEvents } from './catalog.js';

const updateQueryResult = (endpointName, updateValue) => (dispatch, getState) => {
  const { data } = api.endpoints[endpointName].select()(getState());
  if (!data) return;
  const entry = { endpointName, arg: undefined, value: updateValue(data) };
  dispatch(
    api.util.upsertQueryEntries([entry], { ignoreEarlierFetches: true, keepRequestState: true }),
  );
};

/** `request` is `{ url, method?, data }` of a route that returns a submission. */
export const sendSubmission = request => async dispatch => {
  const result = await dispatch(callMutation('sendSubmission', request));
  const addSubmission = submissions => [
    result.data,
    ...submissions.filter(submission => !isReplacedBy(submission, result.data)),
  ];
  // A refusal, such as a duplicate name, can concern a record that the catalog does not have yet.
  dispatch(
    result.data ? updateQueryResult('getOwnSubmissions', addSubmission) : synchronizeEvents(),
  );
  return result;
};

/** Submits an edit, or a new record. One that has been published since edits its first revision. */
export function submitRecord(collection, input, publishedRecord) {
  const data = { ...input, baseRevision: input.baseRevision ?? (publishedRecord ? 0 : undefined) };
  return sendSubmission(
    data.baseRevision === undefined
      ? { url: `/${collection}`, data }
      : { url: `/${collection}/${data.targetId}`, method: 'put', data },
  );
}

const pickSchedule = ({ start, end, trackId, registrationDeadline }) => ({
  start,
  end,
  trackId,
  registrationDeadline,
});

/** Submits the schedule in `input` as a reinstatement of `event`, and any other change as an edit. */
export const reinstateWithEdit = (event, input) => async dispatch => {
  const editResult = await dispatch(
    submitRecord('events', { ...input, ...pickSchedule(event) }, event),
  );
  const hasNoOtherChange = editResult.error?.fieldErrors?.body === 'unchanged';
  if (editResult.error && !hasNoOtherChange) return editResult;
  return dispatch(
    sendSubmission({ url: `/events/${event.id}/reinstatement`, data: pickSchedule(input) }),
  );
};

export const withdrawSubmissions = submissions => async dispatch => {
  const results = await Promise.all(
    submissions.map(({ id }) => dispatch(callMutation('withdrawSubmission', id))),
  );
  return { error: results.find(result => result.error)?.error };
};

/** Sends a moderator's mutation. It also synchronizes after an error, which may be a lost response. */
export const changeCatalog = (mutationName, argument) => async dispatch => {
  const result = await dispatch(callMutation(mutationName, argument));
  dispatch(synchronizeEvents());
  return result;
};

/** `decision` is 'approve' or 'reject'. */
export const decideSubmission = (submissionId, decision, data) => async dispatch => {
  const result = await dispatch(
    changeCatalog('decideSubmission', { submissionId, decision, data }),
  );
  const removeItem = page => ({
    ...page,
    items: page.items.filter(item => item.id !== submissionId),
    totalCount: page.totalCount - 1,
  });
  if (!result.error) dispatch(updateQueryResult('getReviewPage', removeItem));
  dispatch(api.util.invalidateTags(['Review']));
  return result;
};
