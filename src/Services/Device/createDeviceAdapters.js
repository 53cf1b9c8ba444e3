import {appInfo} from './appInfo';
import {backgroundFetch} from './backgroundFetch';
import {createBrightness} from './brightness';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {eventStream} from './eventStream';
import {filePicker} from './filePicker';
import {inAppBrowser} from './inAppBrowser';
import {keychain} from './keychain';
import {locale} from './locale';
import {network} from './network';
import {notifications} from './notifications';
import {photoPicker} from './photoPicker';
import {storage} from './storage';

/** @typedef {ReturnType<typeof createDeviceAdapters>} DeviceAdapters */

/** Creates the `deviceAdapters` prop of App from the native modules. */
export function createDeviceAdapters() {
  return {
    appInfo,
    backgroundFetch,
    brightness: createBrightness(),
    camera,
    clipboard,
    eventStream,
    filePicker,
    inAppBrowser,
    keychain,
    locale,
    network,
    notifications,
    photoPicker,
    storage,
  };
}
