import { accountApi } from '../data/api/accountApi.js';
import { selectUser } from '../data/slices/session.js';
import { languageChanged, selectLanguage } from '../data/slices/settings.js';
import { callMutation } from './callMutation.js';

/** Switches the interface and the names of Android's notification channels to `language`. */
export const applyLanguage =
  language =>
  async (dispatch, getState, { platform, i18n }) => {
    await i18n.changeLanguage(language);
    dispatch(languageChanged(language));
    await platform.notifications.setChannelNames({
      reminders: i18n.t('preference.reminders'),
      updates: i18n.t('push.channel'),
    });
  };

/** Sends the device's language if the account has another. A failure leaves it for the next call. */
export const sendLanguage = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  const language = selectLanguage(getState());
  if (user && user.language !== language) {
    await dispatch(callMutation(accountApi.updateUser, { language }));
  }
};

export const changeLanguage = language => async dispatch => {
  await dispatch(applyLanguage(language));
  await dispatch(sendLanguage());
};
