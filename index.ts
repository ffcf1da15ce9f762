import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createBackendServices } from './src/services/backend/createBackendServices';
import { createDeviceCloudDrive } from './src/services/cloud/createDeviceCloudDrive';
import { createDeviceServices } from './src/services/createDeviceServices';
import type { Services } from './src/services/Services';

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  ...createBackendServices(deviceServices),
  cloudDrive: createDeviceCloudDrive(deviceServices.fileStorage),
};

registerRootComponent(() => createElement(App, { services }));
