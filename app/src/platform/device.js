import { getLocales, getTimeZone } from 'react-native-localize';

export const device = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
};
