import { attendanceInputSchema, attendeeCountsQuerySchema } from '@amberlap/shared';
import { ApiError } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseBody, parseInput } from '../parseInput.js';
import { getAttendeeCounts, listOwnAttendance } from '../repositories/attendance.js';
import { listEventDetails } from '../repositories/eventReads.js';
import { attendEvent, unattendEvent } from '../services/attendance.js';

export function registerAttendanceRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireUser } = createGuards(dependencies);

  app.get('/attendee-counts', async (request, response) => {
    const { from } = parseInput(attendeeCountsQuerySchema, request.query);
    response.json({ counts: await getAttendeeCounts(pool, from) });
  });

  app.put('/events/:id/attendance', requireUser, async (request, response) => {
    const { isRegistered } = parseBody(attendanceInputSchema, request);
    const key = { userId: request.user.id, eventId: request.params.id };
    response.json(await attendEvent(dependencies, key, isRegistered));
  });

  app.delete('/events/:id/attendance', requireUser, async ({ user, params }, response) => {
    response.json(await unattendEvent(dependencies, { userId: user.id, eventId: params.id }));
  });

  app.get('/me/attendance', requireUser, async ({ user }, response) => {
    response.json({ items: await listOwnAttendance(pool, user.id) });
  });

  app.get('/users/:id/attendance', requireUser, async ({ user, params }, response) => {
    if (params.id !== user.id) {
      throw new ApiError('FORBIDDEN', 'attendance is readable only by its owner');
    }
    const ids = (await listOwnAttendance(pool, user.id)).map(({ eventId }) => eventId);
    response.json({ items: await listEventDetails(pool, { ids }) });
  });
}
