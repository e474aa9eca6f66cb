import moment from 'moment-timezone';
import 'moment/locale/et.js';
import 'moment/locale/lt.js';
import 'moment/locale/lv.js';

// moment truncates these names to three letters; CLDR has the customary abbreviations.
moment.updateLocale('lv', {
  monthsShort: 'janv. febr. marts apr. maijs jūn. jūl. aug. sept. okt. nov. dec.'.split(' '),
});
moment.updateLocale('lt', {
  monthsShort: 'saus. vas. kov. bal. geg. birž. liep. rugp. rugs. spal. lapkr. gruod.'.split(' '),
  weekdaysShort: 'sk pr an tr kt pn št'.split(' '),
});

// Loading or updating a locale also makes it the global default.
moment.locale('en');

export { moment };

// Date parses ISO strings many times faster than moment does.

/** `date` is YYYY-MM-DD or YYYY-MM. The result is midnight UTC. */
export const parseDate = date => moment.utc(new Date(date));

export const parseInstant = (instant, timeZone) => moment.utc(new Date(instant)).tz(timeZone);
