/** The entry point of a development build: the device's services, with stand-ins for the hosted ones. */
import { createApp } from '@runback/app/App';
import { createDeviceServices } from '@runback/app/device/deviceServices';
import { registerRootComponent } from 'expo';
import { createLocalNotificationPush } from '../standIns/localNotificationPush';

const deviceServices = createDeviceServices();

registerRootComponent(
  createApp({ ...deviceServices, push: createLocalNotificationPush(deviceServices.apiUrl) }),
);
