import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createPhoneDevice } from './src/services/device/phoneDevice';

const device = createPhoneDevice();

function Citelamp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Citelamp);
