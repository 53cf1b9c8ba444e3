import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet} from 'react-native';
import {useDeviceAdapters} from '../../Hooks/useDeviceAdapters';
import {spacing} from '../../Theme';
import {Button} from '../Common/Button';
import {Screen} from '../Common/Screen';
import {TitleBar} from '../Common/ScreenHeader';

/** A full-screen viewfinder with a shutter button. The camera permission is already granted. */
export function PhotoCaptureModal({onCapture, onFailure, onClose}) {
  const {t} = useTranslation();
  const {PhotoView} = useDeviceAdapters().camera;
  const photoView = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);

  function handleCapture() {
    setIsCapturing(true);
    photoView.current.capturePhoto().then(onCapture, onFailure);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <Screen
        backgroundColor="mediaBackground"
        header={<TitleBar title={t('imagePicker.camera')} onBack={onClose} />}
        footer={
          <Button
            icon="camera"
            title={t('imagePicker.capture')}
            isLoading={isCapturing}
            onPress={handleCapture}
          />
        }>
        <PhotoView
          ref={photoView}
          onUnavailable={onFailure}
          style={styles.viewfinder}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, marginTop: spacing.md},
});
