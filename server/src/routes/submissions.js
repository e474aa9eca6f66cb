import { applicationInputSchema, submissionQuerySchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseBody, parseInput } from '../parseInput.js';
import { withdrawSubmission } from '../services/submissions/lifecycle.js';
import { getOwnSubmissionPage } from '../services/submissions/lists.js';
import { submitApplication } from '../services/submissions/requests.js';

export function registerSubmissionRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.post('/applications', requireUser, async (request, response) => {
    const input = parseBody(applicationInputSchema, request);
    response.status(201).json(await submitApplication(dependencies, { user: request.user, input }));
  });

  app.get('/me/submissions', requireUser, async (request, response) => {
    const query = parseInput(submissionQuerySchema, request.query);
    response.json(await getOwnSubmissionPage(dependencies, request.user, query));
  });

  app.delete('/submissions/:id', requireUser, async ({ user, params }, response) => {
    await withdrawSubmission(dependencies, { user, submissionId: params.id });
    response.sendStatus(204);
  });
}
