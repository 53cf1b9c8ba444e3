import {NativeModules} from 'react-native';

// The real library runs on a stub of its native module, which it reads on import.
const nativeStorage = {
  getValues: jest.fn(),
  setValues: jest.fn(),
  removeValues: jest.fn(),
  getKeys: jest.fn(),
};
NativeModules.RNAsyncStorage = nativeStorage;
const {storage} = require('../../../src/Services/Device/storage');

it('writes an item to the layar-bawean database', async () => {
  await storage.setItem('language', 'id');

  expect(nativeStorage.setValues).toHaveBeenCalledWith('layar-bawean', [
    {key: 'language', value: 'id'},
  ]);
});

it('reads an item', async () => {
  nativeStorage.getValues.mockResolvedValue([{key: 'language', value: 'id'}]);

  expect(await storage.getItem('language')).toBe('id');
});

it('maps a missing key to null in getMany', async () => {
  nativeStorage.getValues.mockResolvedValue([{key: 'language', value: 'id'}]);

  const values = await storage.getMany(['language', 'profile']);

  expect(values).toEqual({language: 'id', profile: null});
});

it('lists all keys', async () => {
  nativeStorage.getKeys.mockResolvedValue(['language', 'profile']);

  expect(await storage.getAllKeys()).toEqual(['language', 'profile']);
});

it('removes the given keys', async () => {
  await storage.removeMany(['profile']);

  expect(nativeStorage.removeValues).toHaveBeenCalledWith('layar-bawean', [
    'profile',
  ]);
});

it('rejects when a write fails', async () => {
  nativeStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));

  await expect(storage.setItem('language', 'id')).rejects.toThrow(
    'disk is full',
  );
});
