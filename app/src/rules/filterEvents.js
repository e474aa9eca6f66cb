import { BALTIC_COUNTRIES } from '@amberlap/shared';

export const OTHER_COUNTRIES = 'other';

const getCountryGroup = country => (BALTIC_COUNTRIES.includes(country) ? country : OTHER_COUNTRIES);

const matchesAny = (selection, values) =>
  selection.length === 0 || values.some(value => selection.includes(value));

/** An empty list of `types`, `countries` or `classes`, and undefined `organizerIds`, match all. */
export const filterEvents = (events, { types, countries = [], classes = [], organizerIds }) =>
  events.filter(
    event =>
      matchesAny(types, [event.type]) &&
      matchesAny(countries, [getCountryGroup(event.track.country)]) &&
      matchesAny(classes, event.classes) &&
      (!organizerIds || organizerIds.includes(event.organizerId)),
  );

export const hasFilters = ({ types, countries = [], classes = [], organizerIds }) =>
  types.length + countries.length + classes.length > 0 || organizerIds !== undefined;
