import {version} from '../package.json';
import {eventStream} from '../src/Services/Device/eventStream';
import {PhotoView, ScannerView} from './cameraSimulator';
import {createNotificationStub} from './notificationStub';

const TOKEN_KEY = 'keychain/token';
const {localStorage} = window;

const storage = {
  getItem: async key => localStorage.getItem(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  getAllKeys: async () => Object.keys(localStorage),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};

function subscribeToConnectivity(listener) {
  const reportStatus = () => listener(navigator.onLine);
  window.addEventListener('online', reportStatus);
  window.addEventListener('offline', reportStatus);
  reportStatus();
  return () => {
    window.removeEventListener('online', reportStatus);
    window.removeEventListener('offline', reportStatus);
  };
}

function pickImage() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.oncancel = () => resolve({status: 'cancelled'});
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        status: 'picked',
        image: {
          uri: URL.createObjectURL(file),
          sizeBytes: file.size,
          formPart: file,
        },
      });
    };
    input.click();
  });
}

// The frame's second load is the return page, at which a phone reopens the app.
function openPaymentPage(url) {
  return new Promise(resolve => {
    const frame = Object.assign(document.createElement('iframe'), {
      className: 'in-app-browser',
      title: 'In-app browser',
      src: url,
    });
    frame.onload = () => {
      frame.onload = () => resolve(frame.remove());
    };
    document.body.append(frame);
  });
}

/**
 * Returns browser versions of the device adapters.
 * @param {{apiUrl: string, deniedPermissions: ('camera' | 'photos' | 'notifications')[]}} options
 */
export function createBrowserAdapters({apiUrl, deniedPermissions}) {
  const getPermission = name =>
    deniedPermissions.includes(name) ? 'denied' : 'granted';
  return {
    appInfo: {apiUrl, version},
    locale: {
      getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    },
    storage,
    keychain: {
      getToken: () => storage.getItem(TOKEN_KEY),
      setToken: token => storage.setItem(TOKEN_KEY, token),
      clearToken: () => storage.removeMany([TOKEN_KEY]),
    },
    network: {subscribeToConnectivity},
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    brightness: {
      maximizeBrightness: async () => {},
      restoreBrightness: async () => {},
    },
    camera: {
      requestPermission: async () => getPermission('camera'),
      ScannerView,
      PhotoView,
    },
    photoPicker: {
      pickImage: async () =>
        getPermission('photos') === 'denied' ? {status: 'denied'} : pickImage(),
    },
    filePicker: {pickImage},
    inAppBrowser: {openPaymentPage},
    notifications: createNotificationStub(getPermission('notifications')),
    backgroundFetch: {scheduleTask: async () => {}},
    // This adapter needs only XMLHttpRequest, so the real one runs in a browser.
    eventStream,
  };
}
