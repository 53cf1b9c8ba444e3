import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {createPickedImage} from './pickedImage';

// This picker cannot convert a file, so it offers only the server's formats.
const FILE_TYPES_BY_PLATFORM = {
  android: ['image/jpeg', 'image/png', 'image/webp'],
  ios: ['public.jpeg', 'public.png', 'org.webmproject.webp'],
};

// The picker's own URI is temporary and can refer to a cloud provider.
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    // iOS appends ".png" to an image path without an extension; decoders ignore it.
    files: [{uri, fileName: 'image.jpg'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: copyError=${copy.copyError}`);
  }
  return copy.localUri;
}

export const filePicker = {
  /**
   * Opens the system file picker, which needs no permission, and returns an
   * unmodified copy of the file.
   * @returns {Promise<import('./pickedImage').PickResult>}
   */
  async pickImage() {
    try {
      const [file] = await pick({type: FILE_TYPES_BY_PLATFORM[Platform.OS]});
      const localUri = await copyToCache(file.uri);
      return {status: 'picked', image: createPickedImage(localUri, file.size)};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },
};
