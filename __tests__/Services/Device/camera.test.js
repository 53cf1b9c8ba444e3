import {act, render} from '@testing-library/react-native';
import {createRef, useImperativeHandle} from 'react';
import {Camera, VisionCamera, usePhotoOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {camera} from '../../../src/Services/Device/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const setTorchMode = jest.fn(async () => {});
const capturePhotoToFile = jest.fn();

const getCameraProps = () => Camera.mock.lastCall[0];
const getScannerOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

function CameraStub({ref}) {
  useImperativeHandle(ref, () => ({controller: {setTorchMode}}));
  return null;
}

function setBackCamera(device) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => (position === 'back' ? device : undefined),
  });
}

async function renderView(View, props) {
  const callbacks = {onCodeScanned: jest.fn(), onUnavailable: jest.fn()};
  render(<View isActive {...callbacks} {...props} />);
  await act(async () => {});
  return callbacks;
}

const startSession = () => act(async () => getCameraProps().onStarted());

beforeEach(() => {
  jest.clearAllMocks();
  Camera.mockImplementation(CameraStub);
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  VisionCamera.cameraPermissionStatus = 'not-determined';
  setBackCamera({id: 'back-1', hasTorch: true});
});

describe('requestPermission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'returns %s when the prompt resolves to %s',
    async (expected, isGranted) => {
      VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

      expect(await camera.requestPermission()).toBe(expected);
    },
  );

  it('returns granted without a prompt when already authorized', async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(await camera.requestPermission()).toBe('granted');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });
});

describe.each(['ScannerView', 'PhotoView'])('%s availability', viewName => {
  it('renders the back camera', async () => {
    const {onUnavailable} = await renderView(camera[viewName]);

    expect(getCameraProps()).toMatchObject({
      device: {id: 'back-1'},
      isActive: true,
    });
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('calls onUnavailable instead of rendering Camera without a back camera', async () => {
    setBackCamera(undefined);

    const {onUnavailable} = await renderView(camera[viewName]);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(Camera).not.toHaveBeenCalled();
  });

  it('calls onUnavailable when the cameras cannot be listed', async () => {
    VisionCamera.createDeviceFactory.mockRejectedValue(new Error('no service'));

    const {onUnavailable} = await renderView(camera[viewName]);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('calls onUnavailable on a session error', async () => {
    const {onUnavailable} = await renderView(camera[viewName]);

    getCameraProps().onError(new Error('camera disabled'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('ScannerView', () => {
  it('reports the text of a QR code', async () => {
    const {onCodeScanned} = await renderView(camera.ScannerView);

    getScannerOptions().onBarcodeScanned([{rawValue: '7K2Q4F9XMB'}]);

    expect(onCodeScanned).toHaveBeenCalledWith('7K2Q4F9XMB');
  });

  it.each([
    {isActive: true, barcodes: []},
    {isActive: true, barcodes: [{rawValue: undefined}]},
    {isActive: false, barcodes: [{rawValue: '7K2Q4F9XMB'}]},
  ])('reports nothing for %j', async ({isActive, barcodes}) => {
    const {onCodeScanned} = await renderView(camera.ScannerView, {isActive});

    getScannerOptions().onBarcodeScanned(barcodes);

    expect(onCodeScanned).not.toHaveBeenCalled();
  });

  it('turns the torch on only after the session has started', async () => {
    await renderView(camera.ScannerView, {isTorchOn: true});
    expect(setTorchMode).not.toHaveBeenCalled();

    await startSession();

    expect(setTorchMode).toHaveBeenCalledWith('on');
  });

  it('ignores isTorchOn when the camera has no torch', async () => {
    setBackCamera({hasTorch: false});
    await renderView(camera.ScannerView, {isTorchOn: true});

    await startSession();

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('logs a torch error and stays available', async () => {
    const error = new Error('torch unavailable');
    setTorchMode.mockRejectedValueOnce(error);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const {onUnavailable} = await renderView(camera.ScannerView, {
      isTorchOn: true,
    });

    await startSession();

    expect(console.warn).toHaveBeenCalledWith('setTorchMode failed', error);
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('PhotoView', () => {
  it('requests a JPEG of 1440 × 1920', async () => {
    await renderView(camera.PhotoView);

    expect(usePhotoOutput.mock.lastCall[0]).toMatchObject({
      containerFormat: 'jpeg',
      targetResolution: {width: 1440, height: 1920},
    });
  });

  it('resolves capturePhoto to an image with a file URI', async () => {
    const ref = createRef();
    capturePhotoToFile.mockResolvedValue({filePath: '/cache/photo.jpg'});
    await renderView(camera.PhotoView, {ref});

    expect(await ref.current.capturePhoto()).toMatchObject({
      uri: 'file:///cache/photo.jpg',
      sizeBytes: null,
      formPart: {uri: 'file:///cache/photo.jpg'},
    });
  });

  it('rejects capturePhoto when the capture fails', async () => {
    const ref = createRef();
    capturePhotoToFile.mockRejectedValue(new Error('not yet attached'));
    await renderView(camera.PhotoView, {ref});

    await expect(ref.current.capturePhoto()).rejects.toThrow(
      'not yet attached',
    );
  });
});
