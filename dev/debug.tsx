import { AppRegistry, NativeModules } from 'react-native';

import app from '../app.json';
import { App } from '../src/app/App.tsx';
import { createPhoneServices } from '../src/shared/device/phone/phoneServices.ts';
import { createFakeBilling } from './standIns/billing.ts';

const DEV_SERVER_PORT = 3000;

// The dev server runs beside Metro: on localhost for a simulator, on 10.0.2.2 for an emulator.
const metro = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = {
  ...createPhoneServices(`http://${metro.hostname}:${DEV_SERVER_PORT}`),
  billing: createFakeBilling(),
};
const Twinporch = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Twinporch);
