/** The entry point of a development build: the device's services, with stand-ins for the hosted ones. */
import { createApp } from '@runback/app/App';
import { createDeviceServices } from '@runback/app/device/deviceServices';
import { registerRootComponent } from 'expo';
import { chooseInAlert } from '../standIns/alertDialog';
import { createLocalBilling } from '../standIns/localBilling';
import { createLocalNotificationPush } from '../standIns/localNotificationPush';

const deviceServices = createDeviceServices();
const { apiUrl } = deviceServices;

registerRootComponent(
  createApp({
    ...deviceServices,
    billing: createLocalBilling({ apiUrl, customerId: 'phone', chooseOption: chooseInAlert }),
    push: createLocalNotificationPush(apiUrl),
  }),
);
