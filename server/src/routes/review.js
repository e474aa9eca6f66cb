import { rejectionInputSchema, submissionQuerySchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseBody, parseInput } from '../parseInput.js';
import { getReviewPage } from '../services/submissions/lists.js';
import { approveSubmission, rejectSubmission } from '../services/submissions/review.js';

export function registerReviewRoutes(app, dependencies) {
  const { requireModerator } = createGuards(dependencies);

  app.get('/review', requireModerator, async (request, response) => {
    const query = parseInput(submissionQuerySchema, request.query);
    response.json(await getReviewPage(dependencies, query));
  });

  app.post('/review/:id/approve', requireModerator, async ({ user, params }, response) => {
    response.json(await approveSubmission(dependencies, params.id, user));
  });

  app.post('/review/:id/reject', requireModerator, async (request, response) => {
    const decision = { moderator: request.user, ...parseBody(rejectionInputSchema, request) };
    response.json(await rejectSubmission(dependencies, request.params.id, decision));
  });
}
