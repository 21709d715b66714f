import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneDevice, LabelEasel } from './src/device/phone';
import { createServices } from './src/services';

const services = createServices(createPhoneDevice(), Config.SERVER_URL ?? '');

// Outside React: a notification's button may be pressed while no screen is open.
services.alerts.start();

function PhoneApp() {
  return (
    <>
      <LabelEasel />
      <App services={services} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
