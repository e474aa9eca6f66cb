import { getYear } from '@amberlap/shared';

export const getSeason = event => getYear(event.firstDate);

/** Lists the seasons that have events, newest first. */
export const listSeasons = events => [...new Set(events.map(getSeason))].sort((a, b) => b - a);

export const listSeasonEvents = (events, season) =>
  events.filter(event => getSeason(event) === season);

export const countTracks = events => new Set(events.map(event => event.trackId)).size;
