import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useImagePicker} from '../../Hooks/useImagePicker';
import {spacing} from '../../Theme';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {Column, Row} from '../Common/Layout';
import {PhotoCaptureModal} from './PhotoCaptureModal';

const PERMISSION_PROBLEMS = ['cameraDenied', 'photosDenied'];

/** Camera, Photos and Choose a file, and what to do when one is refused. `onPick` gets a PickedImage. */
export function ImageSourceButtons({onPick}) {
  const {t} = useTranslation();
  const {maxImageBytes} = useAppConfig();
  const picker = useImagePicker(onPick);
  return (
    <Column gap="sm">
      {picker.problem && (
        <Banner
          role="alert"
          tone="warning"
          icon="alert-outline"
          message={t(`imagePicker.problems.${picker.problem}`, {
            megabytes: maxImageBytes / 2 ** 20,
          })}>
          {PERMISSION_PROBLEMS.includes(picker.problem) && (
            <Button
              isCompact
              variant="secondary"
              title={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
              style={styles.settingsButton}
            />
          )}
        </Banner>
      )}
      <Row gap="sm" isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon="camera-outline"
          title={t('imagePicker.camera')}
          onPress={picker.openCamera}
          style={styles.sourceButton}
        />
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          title={t('imagePicker.photos')}
          onPress={picker.pickPhoto}
          style={styles.sourceButton}
        />
      </Row>
      <Button
        isCompact
        variant={picker.problem ? 'tonal' : 'text'}
        title={t('imagePicker.file')}
        onPress={picker.pickFile}
      />
      {picker.isCameraOpen && (
        <PhotoCaptureModal
          onCapture={picker.acceptImage}
          onFailure={() => picker.closeCamera('cameraUnavailable')}
          onClose={() => picker.closeCamera()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sourceButton: {flexGrow: 1},
  settingsButton: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
