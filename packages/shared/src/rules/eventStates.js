/**
 * What each state of a public event allows and shows.
 * - `isScheduled`: it takes place, so it can be attended and has reminders, dots and counts.
 * - `hasDate`: lists show it under its date, and it becomes past after that date.
 * - `statusChanges`: the changes that its organizer may request.
 */
const EVENT_STATES = {
  scheduled: {
    name: 'scheduled',
    isScheduled: true,
    hasDate: true,
    statusChanges: ['postpone', 'cancel', 'remove'],
  },
  postponed: {
    name: 'postponed',
    isScheduled: false,
    hasDate: false,
    statusChanges: ['reinstate', 'cancel', 'remove'],
  },
  cancelled: {
    name: 'cancelled',
    isScheduled: false,
    hasDate: true,
    statusChanges: ['reinstate', 'remove'],
  },
};

export function getEventState({ status, isPostponed }) {
  if (status === 'published') return EVENT_STATES.scheduled;
  return isPostponed ? EVENT_STATES.postponed : EVENT_STATES.cancelled;
}

export const isScheduled = event => getEventState(event).isScheduled;

export const hasDate = event => getEventState(event).hasDate;
