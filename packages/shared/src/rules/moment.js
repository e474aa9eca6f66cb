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
