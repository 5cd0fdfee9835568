import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as moduleName } from './app.json';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(moduleName, () => DeviceApp);
