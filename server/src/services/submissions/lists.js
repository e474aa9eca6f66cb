import { z } from 'zod';
import { listEventDetails } from '../../repositories/eventReads.js';
import { listOrganizers } from '../../repositories/organizers.js';
import {
  countPendingSubmissions,
  listPendingSubmissions,
  listSubmissionsOfAuthor,
} from '../../repositories/submissionReads.js';
import { readPage } from '../pagination.js';
import { STATUS_CHANGE_KINDS, SUBMISSION_KINDS } from './kinds.js';

const sortKeySchema = z.array(z.string().regex(/^\d{1,15}$/));

const NO_CHANGES = { changedFields: [], conflictingFields: [], seriesDates: [] };

/** Adds `publishedVersion` and the result of the kind's describeChanges to pending submissions. */
async function addChanges(pool, submissions, author) {
  const isPending = submission => submission.status === 'pending';
  const ids = submissions.filter(isPending).map(submission => submission.targetId);
  const records = [
    ...(await listEventDetails(pool, { ids })),
    ...(await listOrganizers(pool, ids)),
  ];
  const recordsById = new Map(records.map(record => [record.id, record]));

  const items = [];
  for (const submission of submissions) {
    const item = { ...submission, publishedVersion: recordsById.get(submission.targetId) ?? null };
    const { describeChanges } = SUBMISSION_KINDS[item.kind];
    items.push(
      isPending(submission)
        ? { ...item, ...NO_CHANGES, ...(await describeChanges?.(pool, { author, ...item })) }
        : submission,
    );
  }
  return items;
}

export async function getOwnSubmissionPage({ pool }, author, query) {
  const { items, nextCursor } = await readPage(query, sortKeySchema, page =>
    listSubmissionsOfAuthor(pool, author.id, page),
  );
  return { items: await addChanges(pool, items, author), nextCursor };
}

export async function getReviewPage({ pool }, query) {
  const { items, nextCursor } = await readPage(query, sortKeySchema, page =>
    listPendingSubmissions(pool, STATUS_CHANGE_KINDS, page),
  );
  return {
    items: await addChanges(pool, items),
    nextCursor,
    totalCount: await countPendingSubmissions(pool),
  };
}
