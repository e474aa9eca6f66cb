import { device } from './device.js';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'ru', countryCode: 'LV', languageTag: 'ru-LV', isRTL: false },
    { languageCode: 'lv', countryCode: 'LV', languageTag: 'lv-LV', isRTL: false },
  ],
}));

describe('device', () => {
  it('lists language codes in preference order', () => {
    expect(device.getLanguageCodes()).toEqual(['ru', 'lv']);
  });
});
