import {launchImageLibrary} from 'react-native-image-picker';
import {createPickedImage} from './pickedImage';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1440,
  // The library ignores maxWidth unless maxHeight is set. This value leaves a
  // long screenshot readable and stays under the server's 60 megapixels.
  maxHeight: 40_000,
  // HEIC becomes JPEG through a quality below 1 on Android and this mode on iOS.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const photoPicker = {
  /**
   * Opens the system photo picker and returns a downscaled JPEG or PNG copy.
   * @returns {Promise<import('./pickedImage').PickResult>}
   */
  async pickImage() {
    const {assets, didCancel, errorCode, errorMessage} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    const [{uri, fileSize}] = assets;
    return {status: 'picked', image: createPickedImage(uri, fileSize)};
  },
};
