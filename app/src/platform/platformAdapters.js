import { resolveApiUrl } from './apiUrl.js';
import { calendar } from './calendar.js';
import { clipboard } from './clipboard.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { device } from './device.js';
import { haptics } from './haptics.js';
import { Image } from './Image.jsx';
import { imagePicker } from './imagePicker.js';
import { lifecycle } from './lifecycle.js';
import { links } from './links.js';
import { notifications } from './notifications.js';
import { createPollingPushGateway } from './pollingPushGateway.js';
import { share } from './share.js';
import { splashScreen } from './splashScreen.js';
import { storage } from './storage.js';
import { Video } from './Video.jsx';
import { WebView } from './WebView.jsx';

/** The phone's implementation of docs/platform-adapters.md. */
export const platformAdapters = {
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
  storage,
  device,
  lifecycle,
  splashScreen,
  notifications,
  createPushGateway: createPollingPushGateway,
  calendar,
  imagePicker,
  share,
  links,
  clipboard,
  haptics,
  Image,
  Video,
  WebView,
  DateTimePicker,
};
