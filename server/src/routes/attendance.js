import { ApiError } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { listAttendedEventsJson } from '../repositories/attendance.js';
import { attendEvent, unattendEvent } from '../services/attendance.js';

export function registerAttendanceRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.put('/events/:id/attendance', requireUser, async ({ user, params }, response) => {
    response.json(await attendEvent(dependencies, { userId: user.id, eventId: params.id }));
  });

  app.delete('/events/:id/attendance', requireUser, async ({ user, params }, response) => {
    response.json(await unattendEvent(dependencies, { userId: user.id, eventId: params.id }));
  });

  app.get('/users/:id/attendance', requireUser, async ({ user, params }, response) => {
    if (params.id !== user.id) {
      throw new ApiError('FORBIDDEN', 'attendance is readable only by its owner');
    }
    response.type('json').send(await listAttendedEventsJson(dependencies.pool, user.id));
  });
}
