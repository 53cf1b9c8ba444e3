import {VisionCamera} from 'react-native-vision-camera';
import {PhotoView} from './CameraViews/PhotoView';
import {ScannerView} from './CameraViews/ScannerView';

export const camera = {
  /**
   * Render either view only after this resolves to 'granted'.
   * @returns {Promise<'granted' | 'denied'>}
   */
  async requestPermission() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  ScannerView,
  PhotoView,
};
