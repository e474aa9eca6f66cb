import { createFakeCalendar } from './calendar.js';
import { createEmitter } from './createEmitter.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { createFakeNotifications } from './notifications.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeStorage } from './storage.js';

function createFakeLinks(logCall) {
  const urls = createEmitter();
  const links = {
    initialUrl: null,
    hasHandler: true,
    supportsWebcal: true,
    receiveUrl: urls.emit,
    onUrl: urls.addListener,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url) {
      if (!links.hasHandler) throw new Error(`no app handles ${url}`);
      logCall('links', url);
    },
  };
  return links;
}

/**
 * Returns the platform adapters that the preview and the tests share; each adds its own Image,
 * Video and WebView. Extra properties set a stand-in's state, and `calls` lists what they received.
 */
export function createFakePlatform(apiUrl) {
  const calls = [];
  const callEvents = createEmitter();
  const foregroundEvents = createEmitter();

  function logCall(adapter, detail) {
    calls.push({ adapter, detail });
    callEvents.emit();
  }

  const pushGateway = createFakePushGateway(logCall);
  const device = {
    languageCodes: ['en'],
    timeZone: 'Europe/Riga',
    getLanguageCodes: () => device.languageCodes,
    getTimeZone: () => device.timeZone,
  };
  const imagePicker = {
    result: { status: 'cancelled' },
    async pickImage({ isLogo }) {
      logCall('imagePicker', isLogo ? 'logo' : 'photo');
      return imagePicker.result;
    },
  };

  return {
    calls,
    onCall: callEvents.addListener,
    pushGateway,

    apiUrl,
    device,
    imagePicker,
    DateTimePicker,
    storage: createFakeStorage(),
    notifications: createFakeNotifications(logCall),
    calendar: createFakeCalendar(logCall),
    links: createFakeLinks(logCall),
    createPushGateway: () => pushGateway,
    lifecycle: {
      isActive: () => true,
      onForeground: foregroundEvents.addListener,
      enterForeground: foregroundEvents.emit,
    },
    splashScreen: { hide: async () => logCall('splashScreen', 'hide') },
    share: { shareText: async message => logCall('share', message) },
    clipboard: { copyText: async text => logCall('clipboard', text) },
    haptics: { playImpact: () => logCall('haptics', 'impact') },
  };
}
