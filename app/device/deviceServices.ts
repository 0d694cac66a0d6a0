/** The iOS and Android implementation of every service. */
import type { AppServices } from '../src/services/appServices';
import { readApiUrl } from './apiUrl';
import { appleAuthSession } from './appleAuthSession';
import { documentPicker } from './documentPicker';
import { remotePush } from './remotePush';
import { secureSessionStore } from './secureSessionStore';
import { createDeviceShareServices } from './share/deviceShareServices';
import { storeBilling } from './storeBilling';
import { systemSharing } from './systemSharing';

export function createDeviceServices(): AppServices {
  return {
    apiUrl: readApiUrl(),
    sessionStore: secureSessionStore,
    appleAuth: appleAuthSession,
    billing: storeBilling,
    push: remotePush,
    sharing: systemSharing,
    filePicker: documentPicker,
    ...createDeviceShareServices(),
  };
}
