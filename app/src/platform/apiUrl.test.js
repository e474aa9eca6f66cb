import { NativeModules } from 'react-native';
import { resolveApiUrl } from './apiUrl.js';

describe('resolveApiUrl', () => {
  it('returns the configured URL without its trailing slash', () => {
    expect(resolveApiUrl('https://amberlap.example/')).toBe('https://amberlap.example');
  });

  it.each([
    ['the iOS simulator', 'localhost'],
    ['the Android emulator', '10.0.2.2'],
    ['a phone on the same network', '192.0.2.10'],
  ])("defaults to port 3000 of Metro's host on %s", (_deviceName, host) => {
    const scriptURL = `http://${host}:8081/app/index.bundle?dev=true`;
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

    expect(resolveApiUrl(undefined)).toBe(`http://${host}:3000`);
  });
});
