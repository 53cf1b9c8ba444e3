import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {filePicker} from '../../../src/Services/Device/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const LOCAL_URI = 'file:///cache/1/image.jpg';

beforeEach(() => {
  pick.mockResolvedValue([{uri: 'content://documents/7', size: 80_000}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: LOCAL_URI}]);
});

it('returns a local copy of the picked file', async () => {
  expect(await filePicker.pickImage()).toMatchObject({
    status: 'picked',
    image: {uri: LOCAL_URI, sizeBytes: 80_000, formPart: {uri: LOCAL_URI}},
  });
});

it.each([
  ['android', ['image/jpeg', 'image/png', 'image/webp']],
  ['ios', ['public.jpeg', 'public.png', 'org.webmproject.webp']],
])('offers only JPEG, PNG and WebP on %s', async (platform, expectedTypes) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await filePicker.pickImage();

  expect(pick).toHaveBeenLastCalledWith({type: expectedTypes});
});

it('returns status cancelled when the user closes the picker', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickImage()).toEqual({status: 'cancelled'});
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(filePicker.pickImage()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

it('rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'Permission denied'},
  ]);

  await expect(filePicker.pickImage()).rejects.toThrow(
    'copyError=Permission denied',
  );
});
