import { Linking, Platform } from 'react-native';
import { links } from './links.js';

describe('links', () => {
  it.each([
    ['ios', true],
    ['android', false],
  ])('sets supportsWebcal on %s to %s', (platform, expectedSupport) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(links.supportsWebcal).toBe(expectedSupport);
  });

  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(links.openUrl('tel:+37121234567')).rejects.toThrow('Unable to open URL');
  });

  it('passes the URL of an incoming link to the listener', () => {
    const listener = jest.fn();
    links.onUrl(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'amberlap://events/1' });

    expect(listener).toHaveBeenCalledWith('amberlap://events/1');
  });

  it('removes the subscription on unsubscribe', () => {
    const remove = jest.fn();
    Linking.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = links.onUrl(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});
