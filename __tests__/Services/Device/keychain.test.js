import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keychain} from '../../../src/Services/Device/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const credentialsByService = new Map();
  setGenericPassword.mockImplementation(async (username, password, {service}) =>
    credentialsByService.set(service, {username, password}),
  );
  getGenericPassword.mockImplementation(
    async ({service}) => credentialsByService.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({service}) =>
    credentialsByService.delete(service),
  );
});

it('returns null when no token is stored', async () => {
  expect(await keychain.getToken()).toBeNull();
});

it('returns the stored token', async () => {
  await keychain.setToken('token-1');

  expect(await keychain.getToken()).toBe('token-1');
});

it('returns null after clearToken', async () => {
  await keychain.setToken('token-1');

  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

it('stores the token so that it is readable while the device is locked', async () => {
  await keychain.setToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValue(new Error('keystore unavailable'));

  await expect(keychain.getToken()).rejects.toThrow('keystore unavailable');
});
