import { matchLanguage } from '@amberlap/shared';
import { selectToken } from '../data/slices/session.js';
import { selectChosenLanguage, selectLanguage, settingsChanged } from '../data/slices/settings.js';
import { enqueueWrite } from './writeQueue.js';

export const updateChannelNames =
  () =>
  (dispatch, getState, { platform, i18n }) =>
    platform.notifications.setChannelNames({
      reminders: i18n.t('preference.reminders'),
      updates: i18n.t('push.channel'),
    });

/**
 * Switches to the chosen language, or else to the device's. Only a change renames Android's
 * notification channels and is sent to the account, so two phones do not overwrite each other.
 */
export const applyLanguage =
  () =>
  async (dispatch, getState, { platform, i18n }) => {
    const previousLanguage = selectLanguage(getState());
    const language =
      selectChosenLanguage(getState()) ?? matchLanguage(platform.device.getLanguageCodes());
    if (i18n.language !== language) await i18n.changeLanguage(language);
    dispatch(settingsChanged({ language }));

    if (previousLanguage === null || previousLanguage === language) return;
    if (selectToken(getState())) dispatch(enqueueWrite('profile', 'language', language));
    await dispatch(updateChannelNames());
  };

export const chooseLanguage = chosenLanguage => dispatch => {
  dispatch(settingsChanged({ chosenLanguage }));
  return dispatch(applyLanguage());
};
