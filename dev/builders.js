import { addDays, BALTIC_TIME_ZONE, getLocalDate, toInstant } from '@amberlap/shared';

/** Returns the Baltic date `dayOffset` days from today. */
export const getRelativeDate = dayOffset =>
  addDays(getLocalDate(Date.now(), BALTIC_TIME_ZONE), dayOffset);

/** Returns `{ start, end }` from 10:00 on `firstDate` to 18:00 on `lastDate`, Baltic time. */
export const buildSchedule = (firstDate, lastDate = firstDate) => ({
  start: toInstant(firstDate, '10:00', BALTIC_TIME_ZONE),
  end: toInstant(lastDate, '18:00', BALTIC_TIME_ZONE),
});

export const buildRelativeSchedule = (firstDayOffset, lastDayOffset = firstDayOffset) =>
  buildSchedule(getRelativeDate(firstDayOffset), getRelativeDate(lastDayOffset));

export const buildLapTimeInput = fields => ({
  timeMs: 92_450,
  bike: 'Yamaha R6',
  class: '600cc',
  setOn: getRelativeDate(-2),
  ...fields,
});
