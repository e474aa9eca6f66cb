// `today` is the current date in the track's time zone.
import { countDaysBetween } from '@amberlap/shared';

const DEADLINE_NOTICE_DAYS = 14;

export const requiresEntry = event =>
  event.registrationUrls.length > 0 || event.registrationDeadline !== null;

/** Returns the days until the deadline while rows show it, otherwise null. */
export function getRemainingEntryDays({ registrationDeadline }, today) {
  if (registrationDeadline === null) return null;
  const dayCount = countDaysBetween(today, registrationDeadline);
  return dayCount >= 0 && dayCount <= DEADLINE_NOTICE_DAYS ? dayCount : null;
}
