// The browser preview. Query parameters: `apiUrl` selects the server, and `link` is a deep link to
// start with.
import { registerRootComponent } from 'expo';
import { App } from '../../app/src/App.jsx';
import { createPollingPushGateway } from '../../app/src/platform/pollingPushGateway.js';
import { lifecycle } from '../../app/src/platform/lifecycle.js';
import { createRuntime } from '../../app/src/runtime/createRuntime.js';
import { createFakePlatform } from '../standIns/createFakePlatform.js';
import { createFakeStorage } from '../standIns/storage.js';
import { loadFonts } from './loadFonts.js';
import { Image, Video, WebView } from './mediaComponents.jsx';
import { Panel } from './Panel.jsx';
import { pickImage } from './pickImage.js';
import './preview.css';

const DEFAULT_API_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;

const parameters = new URLSearchParams(location.search);

const platform = {
  ...createFakePlatform(parameters.get('apiUrl') ?? DEFAULT_API_URL),
  storage: createFakeStorage(localStorage),
  device: {
    getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  imagePicker: { pickImage },
  createPushGateway: createPollingPushGateway,
  lifecycle,
  Image,
  Video,
  WebView,
};
platform.links.initialUrl = parameters.get('link');
platform.links.supportsWebcal = false;
platform.notifications.permission.status = 'granted';

const runtime = createRuntime(platform);

function Preview() {
  return (
    <>
      <main>
        <App runtime={runtime} />
      </main>
      <Panel platform={platform} />
    </>
  );
}

loadFonts().then(() => registerRootComponent(Preview));
