import { matchLanguage } from '@amberlap/shared';
import { selectToken } from '../data/slices/session.js';
import { selectChosenLanguage, selectLanguage, settingsChanged } from '../data/slices/settings.js';
import { enqueueWrite } from './writeQueue.js';

/**
 * Switches the interface and the names of Android's notification channels to the chosen language,
 * or else to the device's. Only a change is sent to the account, so two phones do not compete.
 */
export const applyLanguage =
  () =>
  async (dispatch, getState, { platform, i18n }) => {
    const previousLanguage = selectLanguage(getState());
    const language =
      selectChosenLanguage(getState()) ?? matchLanguage(platform.device.getLanguageCodes());
    if (i18n.language !== language) await i18n.changeLanguage(language);
    dispatch(settingsChanged({ language }));

    const hasChanged = previousLanguage !== null && previousLanguage !== language;
    if (hasChanged && selectToken(getState()))
      dispatch(enqueueWrite('profile', 'language', language));
    await platform.notifications.setChannelNames({
      reminders: i18n.t('preference.reminders'),
      updates: i18n.t('push.channel'),
    });
  };

export const chooseLanguage = chosenLanguage => dispatch => {
  dispatch(settingsChanged({ chosenLanguage }));
  return dispatch(applyLanguage());
};
