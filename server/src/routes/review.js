import { reasonInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import {
  approveSubmission,
  listReviewItems,
  rejectSubmission,
} from '../services/submissions/review.js';

export function registerReviewRoutes(app, dependencies) {
  const { requireModerator } = createGuards(dependencies);

  app.get('/review', requireModerator, async (request, response) => {
    response.json({ items: await listReviewItems(dependencies) });
  });

  app.post('/review/:id/approve', requireModerator, async (request, response) => {
    response.json(await approveSubmission(dependencies, request.params.id));
  });

  app.post('/review/:id/reject', requireModerator, async (request, response) => {
    const { reason } = parseInput(reasonInputSchema, request.body);
    response.json(await rejectSubmission(dependencies, request.params.id, reason));
  });
}
