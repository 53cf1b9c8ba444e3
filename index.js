import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {runBackgroundSync} from './src/Services/backgroundSync';
import {registerHeadlessTask} from './src/Services/Device/backgroundFetch';
import {createDeviceAdapters} from './src/Services/Device/createDeviceAdapters';
import {registerNotificationEventHandlers} from './src/Services/Device/notifications';

const deviceAdapters = createDeviceAdapters();

function Root() {
  return <App deviceAdapters={deviceAdapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerNotificationEventHandlers();
registerHeadlessTask(() => runBackgroundSync(deviceAdapters));
