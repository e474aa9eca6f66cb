import { NativeModules } from 'react-native';

const LOCAL_SERVER_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/** Only a debug build can lack `configuredUrl`: metro.config.cjs requires it for a release. */
export function resolveApiUrl(configuredUrl) {
  if (configuredUrl) {
    return new URL(configuredUrl).origin;
  }
  const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${metroUrl.hostname}:${LOCAL_SERVER_PORT}`;
}
