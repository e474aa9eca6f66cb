/** Each language is listed under its own name, so that a reader can find it in any interface. */
export const LANGUAGE_NAMES = { en: 'English', lv: 'Latviešu', lt: 'Lietuvių', et: 'Eesti' };
