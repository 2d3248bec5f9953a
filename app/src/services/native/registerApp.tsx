import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../App';
import type { AppSettings } from '../deviceServices';
import { createNativeServices } from './createNativeServices';

/** Registers the root component that MainActivity and SceneDelegate start. */
export function registerApp(settings: AppSettings) {
  const services = createNativeServices(settings);

  function Root() {
    return <App services={services} settings={settings} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
