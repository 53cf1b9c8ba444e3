import {useState} from 'react';
import {useAppConfig} from './useAppConfig';
import {useDeviceAdapters} from './useDeviceAdapters';

/**
 * Gets one image from the camera, the photo library or a file. `problem` is the key, under
 * `imagePicker.problems`, of why the last attempt failed.
 * @param {(image: object) => void} onPick Receives a PickedImage.
 */
export function useImagePicker(onPick) {
  const {camera, photoPicker, filePicker} = useDeviceAdapters();
  const {maxImageBytes} = useAppConfig();
  const [problem, setProblem] = useState(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function closeCamera(cameraProblem = null) {
    setIsCameraOpen(false);
    setProblem(cameraProblem);
  }

  function acceptImage(image) {
    const isTooLarge = image.sizeBytes > maxImageBytes;
    closeCamera(isTooLarge ? 'tooLarge' : null);
    if (!isTooLarge) {
      onPick(image);
    }
  }

  async function pickWith(picker) {
    const result = await picker.pickImage().catch(() => ({status: 'failed'}));
    if (result.status === 'picked') {
      acceptImage(result.image);
    } else if (result.status !== 'cancelled') {
      setProblem(result.status === 'denied' ? 'photosDenied' : 'unreadable');
    }
  }

  async function openCamera() {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraOpen(isGranted);
    setProblem(isGranted ? null : 'cameraDenied');
  }

  return {
    problem,
    isCameraOpen,
    openCamera,
    closeCamera,
    acceptImage,
    pickPhoto: () => pickWith(photoPicker),
    pickFile: () => pickWith(filePicker),
  };
}
