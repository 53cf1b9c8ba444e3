// Back camera preview. `ref.current.capturePhoto()` resolves to a PickedImage.
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {createPickedImage} from '../pickedImage';
import {useBackCamera} from './useBackCamera';

export function PhotoView({ref, style, onUnavailable}) {
  const device = useBackCamera(onUnavailable);
  const photoOutput = usePhotoOutput({
    // 1440 × 1920 keeps a receipt readable and the upload small.
    targetResolution: CommonResolutions.FHD_4_3,
    // The default on iOS is HEIC, which the server rejects.
    containerFormat: 'jpeg',
    quality: 0.8,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return createPickedImage(`file://${filePath}`);
    },
  }));

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive
      implementationMode="compatible"
      // The device orientation is arbitrary while the phone is held flat over a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onError={onUnavailable}
    />
  );
}
