import { Linking, Platform } from 'react-native';

export const links = {
  get supportsWebcal() {
    return Platform.OS === 'ios';
  },

  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
