import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceCloudDrive } from './src/services/cloud/createDeviceCloudDrive';
import { createDeviceServices } from './src/services/createDeviceServices';
import type { Services } from './src/services/Services';

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  cloudDrive: createDeviceCloudDrive(deviceServices.fileStorage),
};

registerRootComponent(() => createElement(App, { services }));
