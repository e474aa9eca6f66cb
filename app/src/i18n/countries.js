/** The countries that forms offer, each with its time zone. Each has a `country.*` translation. */
export const COUNTRY_TIME_ZONES = {
  LV: 'Europe/Riga',
  LT: 'Europe/Vilnius',
  EE: 'Europe/Tallinn',
  FI: 'Europe/Helsinki',
  PL: 'Europe/Warsaw',
  SE: 'Europe/Stockholm',
  NO: 'Europe/Oslo',
  DK: 'Europe/Copenhagen',
  DE: 'Europe/Berlin',
  CZ: 'Europe/Prague',
  SK: 'Europe/Bratislava',
  HU: 'Europe/Budapest',
  AT: 'Europe/Vienna',
  IT: 'Europe/Rome',
  ES: 'Europe/Madrid',
};

/** Hermes has no Intl.DisplayNames, so any other country is shown by its ISO code. */
export const getCountryName = (country, t) => t(`country.${country}`, { defaultValue: country });

export const listCountryOptions = t =>
  Object.keys(COUNTRY_TIME_ZONES).map(value => ({ value, label: getCountryName(value, t) }));
