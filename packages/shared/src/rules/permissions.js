// `user` is null for a guest.

export const isModerator = user => user?.role === 'moderator';

export const canContribute = user => isModerator(user) || user?.role === 'contributor';

/** Whether `user` may edit the organizer's page, and edit or cancel its events. */
export const canManageOrganizer = (user, organizerId) =>
  isModerator(user) || Boolean(user?.organizerIds.includes(organizerId));
