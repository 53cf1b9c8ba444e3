import {appInfo} from '../../../src/Services/Device/appInfo';

jest.mock('react-native-config', () => ({API_URL: 'https://api.example.test'}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.3'}));

it('exposes the API_URL and version of the native build', () => {
  expect(appInfo).toEqual({
    apiUrl: 'https://api.example.test',
    version: '1.2.3',
  });
});
