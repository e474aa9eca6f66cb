import { getMonth, hasDate } from '@amberlap/shared';

/** The `month` of the section of postponed events. */
export const NO_MONTH = 'none';

/** Returns `events`, which are sorted, with a `{ id, month }` item before the first of each month. */
export function groupEventsByMonth(events, { isUndatedFirst } = {}) {
  const datedItems = [];
  let currentMonth;
  for (const event of events.filter(hasDate)) {
    const month = getMonth(event.firstDate);
    if (month !== currentMonth) datedItems.push({ id: month, month });
    currentMonth = month;
    datedItems.push(event);
  }

  const undatedEvents = events.filter(event => !hasDate(event));
  if (undatedEvents.length === 0) return datedItems;
  const undatedItems = [{ id: NO_MONTH, month: NO_MONTH }, ...undatedEvents];
  return isUndatedFirst ? [...undatedItems, ...datedItems] : [...datedItems, ...undatedItems];
}
