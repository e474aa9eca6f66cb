// `user` is null for a guest.

export const isModerator = user => user?.role === 'moderator';

export const canContribute = user =>
  isModerator(user) || (user?.role === 'contributor' && !user.isSuspended);

/** Whether `user` may edit the organizer's page, and edit or change the status of its events. */
export const canManageOrganizer = (user, organizerId) =>
  isModerator(user) || (canContribute(user) && user.organizerIds.includes(organizerId));

export const canEditEvent = (user, event) =>
  canManageOrganizer(user, event.organizerId) ||
  (canContribute(user) && user.submittedEventIds.includes(event.id));

/** An application replaces its author's open one, unless they ask for two existing pages. */
export const replacesApplication = ({ organizerId }, openApplication) =>
  !organizerId || !openApplication.organizerId || organizerId === openApplication.organizerId;
