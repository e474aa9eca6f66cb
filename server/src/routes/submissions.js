import { applicationInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { listSubmissionsOfAuthor } from '../repositories/submissions.js';
import { submitApplication } from '../services/submissions/applications.js';
import { withdrawSubmission } from '../services/submissions/lifecycle.js';

export function registerSubmissionRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.post('/applications', requireUser, async ({ user, body }, response) => {
    const input = parseInput(applicationInputSchema, body);
    response.status(201).json(await submitApplication(dependencies, { user, input }));
  });

  app.get('/me/submissions', requireUser, async ({ user }, response) => {
    response.json({ items: await listSubmissionsOfAuthor(dependencies.pool, user.id) });
  });

  app.delete('/submissions/:id', requireUser, async ({ user, params }, response) => {
    await withdrawSubmission(dependencies, { user, submissionId: params.id });
    response.sendStatus(204);
  });
}
