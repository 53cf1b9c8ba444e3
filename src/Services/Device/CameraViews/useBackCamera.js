import {useEffect, useRef, useState} from 'react';
import {VisionCamera} from 'react-native-vision-camera';

/**
 * Loads the back camera. The library's useCameraDevice cannot replace this: it
 * returns undefined both while loading and when no camera exists.
 * @param {() => void} onUnavailable Called if the device has no usable back camera.
 * @returns {import('react-native-vision-camera').CameraDevice | undefined}
 */
export function useBackCamera(onUnavailable) {
  const [{device, isLoaded}, setResult] = useState({isLoaded: false});
  const onUnavailableRef = useRef(onUnavailable);

  useEffect(() => {
    onUnavailableRef.current = onUnavailable;
  }, [onUnavailable]);

  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory =>
        setResult({isLoaded: true, device: factory.getDefaultCamera('back')}),
      )
      .catch(() => setResult({isLoaded: true}));
  }, []);

  useEffect(() => {
    if (isLoaded && !device) {
      onUnavailableRef.current();
    }
  }, [device, isLoaded]);

  return device;
}
