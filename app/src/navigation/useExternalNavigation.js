import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../runtime/RuntimeContext.js';
import { parseDeepLink } from './parseDeepLink.js';

/** Opens links and pressed notifications above the current screen, which is Home at a cold start. */
export function useExternalNavigation(navigationRef, { isReady, shouldOpenInitialUrl }) {
  const { links, notifications } = usePlatform();

  useEffect(() => {
    if (!isReady) return undefined;

    const pushRoute = (name, params) => navigationRef.dispatch(StackActions.push(name, params));

    function openUrl(url) {
      const route = url && parseDeepLink(url);
      if (route) pushRoute(route.name, route.params);
    }

    if (shouldOpenInitialUrl) links.getInitialUrl().then(openUrl);
    const unsubscribeLinks = links.onUrl(openUrl);
    const unsubscribePresses = notifications.onPress(
      eventId => eventId && pushRoute('Event', { eventId }),
    );
    return () => {
      unsubscribeLinks();
      unsubscribePresses();
    };
  }, [isReady, shouldOpenInitialUrl, links, notifications, navigationRef]);
}
