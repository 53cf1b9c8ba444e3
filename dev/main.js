import {AppRegistry} from 'react-native';
import App from '../App';
import {navigationRef} from '../src/Navigators/navigationRef';
import {createBrowserAdapters} from './browserAdapters';
import {startSmsPanel} from './smsPanel';

// End-to-end tests set previewOptions before the page loads, and open screens by name.
const {
  apiUrl = 'http://localhost:3000',
  deniedPermissions = [],
  showsSms = true,
} = window.previewOptions ?? {};
window.navigationRef = navigationRef;

AppRegistry.registerComponent('LayarBawean', () => App);
AppRegistry.runApplication('LayarBawean', {
  rootTag: document.getElementById('root'),
  initialProps: {
    deviceAdapters: createBrowserAdapters({apiUrl, deniedPermissions}),
  },
});

if (showsSms) {
  startSmsPanel(apiUrl);
}
