/** Passes the browser's stand-ins to the real app. */
import { createApp } from '@runback/app/App';
import { readApiUrl } from '@runback/app/device/apiUrl';
import { registerRootComponent } from 'expo';
import { BackHandler } from 'react-native';
import { browserAppleAuth } from '../standIns/browserAppleAuth';
import { chooseInDialog } from '../standIns/browserDialog';
import { browserFilePicker } from '../standIns/browserFilePicker';
import { createBrowserPush } from '../standIns/browserPush';
import { browserSessionStore } from '../standIns/browserSessionStore';
import { createBrowserShareServices } from '../standIns/browserShareServices';
import { browserSharing } from '../standIns/browserSharing';
import { createLocalBilling } from '../standIns/localBilling';

// The journeys share one build, and each points it at its own server.
const apiUrl = localStorage.getItem('apiUrl') ?? readApiUrl();

// Each browser profile is one customer of the local store.
const customerId = localStorage.getItem('storeCustomerId') ?? crypto.randomUUID();
localStorage.setItem('storeCustomerId', customerId);

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

registerRootComponent(
  createApp({
    apiUrl,
    sessionStore: browserSessionStore,
    appleAuth: browserAppleAuth,
    billing: createLocalBilling({ apiUrl, customerId, chooseOption: chooseInDialog }),
    push: createBrowserPush(apiUrl),
    sharing: browserSharing,
    filePicker: browserFilePicker,
    ...createBrowserShareServices(),
  }),
);
