/** Passes the browser's stand-ins to the real app. */
import { createApp } from '@runback/app/App';
import { readApiUrl } from '@runback/app/device/apiUrl';
import { registerRootComponent } from 'expo';
import { BackHandler } from 'react-native';
import { browserFilePicker } from '../standIns/browserFilePicker';
import { createBrowserPush } from '../standIns/browserPush';
import { browserSessionStore } from '../standIns/browserSessionStore';
import { createBrowserShareServices } from '../standIns/browserShareServices';
import { browserSharing } from '../standIns/browserSharing';

// The journeys share one build, and each points it at its own server.
const apiUrl = localStorage.getItem('apiUrl') ?? readApiUrl();

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

registerRootComponent(
  createApp({
    apiUrl,
    sessionStore: browserSessionStore,
    push: createBrowserPush(apiUrl),
    sharing: browserSharing,
    filePicker: browserFilePicker,
    ...createBrowserShareServices(),
  }),
);
