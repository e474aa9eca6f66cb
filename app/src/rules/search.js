import { createSearchMatcher, foldText } from '@amberlap/shared';
import { weakMapMemoize } from '@reduxjs/toolkit';

// Memoized by record, so a keystroke folds only the query.
const foldName = weakMapMemoize(record => foldText(record.name));

const foldEvent = weakMapMemoize((event, championshipsById) => {
  const championships = event.championshipIds.flatMap(id => championshipsById[id] ?? []);
  return [
    ...[...Object.values(event.title), event.track.town].map(foldText),
    ...[event.organizer, event.track, ...championships].map(record => foldName(record)),
  ].join(' ');
});

export function searchEvents(events, query, championshipsById) {
  const isMatch = createSearchMatcher(query);
  return events.filter(event => isMatch(foldEvent(event, championshipsById)));
}

export function searchByName(records, query) {
  const isMatch = createSearchMatcher(query);
  return records.filter(record => isMatch(foldName(record)));
}

export function sortByName(records, language) {
  const collator = new Intl.Collator(language);
  return [...records].sort((a, b) => collator.compare(a.name, b.name));
}

/** Sorts by season, newest first, and then by name. */
export const sortChampionships = (championships, language) =>
  sortByName(championships, language).sort((a, b) => b.season - a.season);
