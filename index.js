import { AppRegistry } from 'react-native';

import { name, serverUrl } from './app.json';
import { App } from './src/app/App.tsx';
import { createPhoneServices } from './src/shared/device/phone/phoneServices.ts';
import { requireHttps } from './src/shared/device/phone/requireHttps.ts';

const services = createPhoneServices(requireHttps(serverUrl));
const Twinporch = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Twinporch);
