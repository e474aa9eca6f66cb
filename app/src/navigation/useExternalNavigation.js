import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext.js';
import { parseDeepLink } from './parseDeepLink.js';

/** Opens links and pressed notifications above the current screen, which is Home at a cold start. */
export function useExternalNavigation(navigationRef, isReady) {
  const { platform, handledLaunchUrls } = useRuntime();
  const { links, notifications } = platform;

  useEffect(() => {
    if (!isReady) return undefined;

    const pushRoute = (name, params) => navigationRef.dispatch(StackActions.push(name, params));

    function openUrl(url) {
      const route = url && parseDeepLink(url);
      if (route) pushRoute(route.name, route.params);
    }

    links.getInitialUrl().then(url => {
      if (!handledLaunchUrls.has(url)) openUrl(url);
      handledLaunchUrls.add(url);
    });
    const unsubscribeLinks = links.onUrl(openUrl);
    const unsubscribePresses = notifications.onPress(
      eventId => eventId && pushRoute('Event', { eventId }),
    );
    return () => {
      unsubscribeLinks();
      unsubscribePresses();
    };
  }, [isReady, handledLaunchUrls, links, notifications, navigationRef]);
}
