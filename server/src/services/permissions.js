import { canContribute, canManageOrganizer, isModerator } from '@amberlap/shared';
import { ApiError } from '../ApiError.js';

export function assertNotSuspended(user) {
  if (user.isSuspended) throw new ApiError('USER_SUSPENDED', `user ${user.id} is suspended`);
}

export function assertCanContribute(user) {
  assertNotSuspended(user);
  if (!canContribute(user)) throw new ApiError('FORBIDDEN', `role ${user.role} may not contribute`);
}

export function assertModerator(user) {
  if (!isModerator(user)) throw new ApiError('FORBIDDEN', `role ${user.role} may not moderate`);
}

export function assertCanManageOrganizer(user, organizerId) {
  if (!canManageOrganizer(user, organizerId)) {
    throw new ApiError('FORBIDDEN', `user ${user.id} may not manage organizer ${organizerId}`);
  }
}
