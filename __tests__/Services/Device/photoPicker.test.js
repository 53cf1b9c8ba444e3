import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../../../src/Services/Device/photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

async function getPickerOptions() {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  await photoPicker.pickImage();
  return launchImageLibrary.mock.lastCall[0];
}

it('returns the picked image with its form part', async () => {
  const uri = 'file:///cache/receipt.jpg';
  launchImageLibrary.mockResolvedValue({assets: [{uri, fileSize: 250_000}]});

  expect(await photoPicker.pickImage()).toEqual({
    status: 'picked',
    image: {
      uri,
      sizeBytes: 250_000,
      formPart: {uri, name: 'image', type: 'application/octet-stream'},
    },
  });
});

it('limits the width without downscaling a 1440 × 20000 screenshot', async () => {
  const {maxWidth, maxHeight} = await getPickerOptions();

  expect(maxWidth).toBe(1440);
  expect(maxHeight).toBeGreaterThanOrEqual(20_000);
});

it('requests the conversion of HEIC to JPEG', async () => {
  const {assetRepresentationMode, quality} = await getPickerOptions();

  expect(assetRepresentationMode).toBe('compatible');
  expect(quality).toBeLessThan(1);
});

it.each([
  ['cancelled', {didCancel: true}],
  ['denied', {errorCode: 'permission'}],
])(
  'returns status %s for the response %j',
  async (expectedStatus, response) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photoPicker.pickImage()).toEqual({status: expectedStatus});
  },
);

it('rejects on any other errorCode', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(photoPicker.pickImage()).rejects.toThrow(
    'errorCode=others, errorMessage=Activity error',
  );
});
