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

export const getOwnSubmissionPage = ({ pool }, authorId, query) =>
  readPage(query, sortKeySchema, page => listSubmissionsOfAuthor(pool, authorId, page));

export async function getReviewPage({ pool }, query) {
  const { items: submissions, nextCursor } = await readPage(query, sortKeySchema, page =>
    listPendingSubmissions(pool, STATUS_CHANGE_KINDS, page),
  );
  const ids = submissions.map(submission => submission.targetId);
  const records = [
    ...(await listEventDetails(pool, { ids })),
    ...(await listOrganizers(pool, ids)),
  ];
  const recordsById = new Map(records.map(record => [record.id, record]));

  const items = [];
  for (const submission of submissions) {
    const item = { ...submission, publishedVersion: recordsById.get(submission.targetId) ?? null };
    const changes = await SUBMISSION_KINDS[item.kind].describeChanges?.(pool, item);
    items.push({ ...item, ...NO_CHANGES, ...changes });
  }
  return { items, nextCursor, totalCount: await countPendingSubmissions(pool) };
}
