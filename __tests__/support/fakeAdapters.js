import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const PICKED_IMAGE = {
  uri: 'file:///image.jpg',
  sizeBytes: 1_000,
  formPart: 'image',
};

const createAsyncStub = result => jest.fn().mockResolvedValue(result);

/** Scan with `fireEvent(screen.getByTestId('scanner'), 'codeScanned', code)`. */
const ScannerView = props => <View testID="scanner" {...props} />;

function PhotoView({ref}) {
  useImperativeHandle(ref, () => ({capturePhoto: async () => PICKED_IMAGE}));
  return null;
}

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key)])),
    getAllKeys: async () => [...items.keys()],
    setItem: async (key, value) => items.set(key, value),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
}

function createMemoryKeychain() {
  const keychain = {
    token: null,
    getToken: async () => keychain.token,
    setToken: async token => Object.assign(keychain, {token}),
    clearToken: () => keychain.setToken(null),
  };
  return keychain;
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns device adapters that keep their state in memory and record their calls. */
export const createFakeAdapters = () => ({
  appInfo: {apiUrl: 'https://api.test', version: '1.0.0'},
  locale: {getLanguageCodes: jest.fn(() => ['en'])},
  storage: createMemoryStorage(),
  keychain: createMemoryKeychain(),
  network: createFakeNetwork(),
  clipboard: {setText: jest.fn()},
  brightness: {
    maximizeBrightness: createAsyncStub(),
    restoreBrightness: createAsyncStub(),
  },
  camera: {
    requestPermission: createAsyncStub('granted'),
    ScannerView,
    PhotoView,
  },
  photoPicker: {
    pickImage: createAsyncStub({status: 'picked', image: PICKED_IMAGE}),
  },
  filePicker: {
    pickImage: createAsyncStub({status: 'picked', image: PICKED_IMAGE}),
  },
  inAppBrowser: {openPaymentPage: createAsyncStub()},
  notifications: {
    getPermission: createAsyncStub('granted'),
    requestPermission: createAsyncStub('granted'),
    displayNotification: createAsyncStub(),
    cancelAllNotifications: createAsyncStub(),
    subscribeToPress: jest.fn(() => jest.fn()),
    getInitialPress: createAsyncStub(null),
  },
  backgroundFetch: {scheduleTask: createAsyncStub()},
  eventStream: {openStream: jest.fn(() => jest.fn())},
});

/** Returns adapters on which `profile` is signed in. */
export async function createSignedInAdapters(
  profile,
  adapters = createFakeAdapters(),
) {
  await adapters.keychain.setToken('session-token');
  await adapters.storage.setItem('v1/state/profile', JSON.stringify(profile));
  return adapters;
}
