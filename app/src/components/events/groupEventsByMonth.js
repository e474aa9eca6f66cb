import { getMonth } from '@amberlap/shared';

/** Returns `events` with a `{ id, month }` item before the first event of each month. */
export function groupEventsByMonth(events) {
  const items = [];
  // Tracks have different time zones, so events in start order can return to an earlier month.
  const months = new Set();
  for (const event of events) {
    const month = getMonth(event.firstDate);
    if (!months.has(month)) items.push({ id: month, month });
    months.add(month);
    items.push(event);
  }
  return items;
}
