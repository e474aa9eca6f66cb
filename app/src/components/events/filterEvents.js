import { BALTIC_COUNTRIES } from '@amberlap/shared';

export const OTHER_COUNTRIES = 'other';

const getCountryGroup = country => (BALTIC_COUNTRIES.includes(country) ? country : OTHER_COUNTRIES);

/** An empty list of `types` or `countries` matches every event. */
export const filterEvents = (events, { types, countries = [] }) =>
  events.filter(
    ({ type, track }) =>
      (types.length === 0 || types.includes(type)) &&
      (countries.length === 0 || countries.includes(getCountryGroup(track.country))),
  );
