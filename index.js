// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App.js';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/device/createDeviceServices.js';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
