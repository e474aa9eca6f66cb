import { formatDate, getLocalDate, getLocalTime } from '@amberlap/shared';

/** Lists "Moved from …" for the previous date or time and for the previous track. */
export function describeMove(
  { status, firstDate, track, previousStart, previousTrack },
  { t, language },
) {
  if (status === 'cancelled') return [];

  const previousValues = [];
  if (previousStart) {
    const { timeZone } = previousTrack ?? track;
    const previousDate = getLocalDate(previousStart, timeZone);
    previousValues.push(
      previousDate === firstDate
        ? getLocalTime(previousStart, timeZone)
        : formatDate(previousDate, 'short', language),
    );
  }
  if (previousTrack) previousValues.push(previousTrack.name);
  return previousValues.map(value => t('event.movedFrom', { value }));
}
