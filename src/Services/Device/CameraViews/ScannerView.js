// Back camera preview that reports the text of the QR code in each frame.
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {useBackCamera} from './useBackCamera';

// A new array identity would reconfigure the camera session.
const BARCODE_FORMATS = ['qr-code'];

export function ScannerView({
  style,
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
}) {
  const device = useBackCamera(onUnavailable);
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      // Frames in progress still arrive after isActive becomes false.
      if (isActive && text) {
        onCodeScanned(text);
      }
    },
    onError: error => console.warn('Scanning a frame failed', error),
  });

  // The torchMode prop sends torch errors to onError, which would disable the
  // scanner; Android raises one whenever the session is not running.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current.controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('setTorchMode failed', error));
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
