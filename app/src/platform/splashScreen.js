import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

export function keepSplashScreenVisible() {
  return preventAutoHideAsync();
}

export const splashScreen = {
  hide: () => hideAsync(),
};
