/** The production entry point. */
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createDeviceServices } from './device/deviceServices';

registerRootComponent(createApp(createDeviceServices()));
