import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {
  useDeleteProfilePhotoMutation,
  useUploadProfilePhotoMutation,
} from '../../Services/Api/profileApi';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ErrorBanner} from '../Common/ErrorBanner';
import {Column} from '../Common/Layout';
import {ProgressBar} from '../Common/ProgressBar';
import {ImageSourceButtons} from '../Forms/ImageSourceButtons';
import {Avatar} from './Avatar';

/** The profile photo. A picked image is uploaded at once. */
export function ProfilePhotoCard({profile}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState(0);
  const [uploadPhoto, upload] = useUploadProfilePhotoMutation();
  const [deletePhoto, deletion] = useDeleteProfilePhotoMutation();

  function handlePick(image) {
    setProgress(0);
    uploadPhoto({image, onProgress: setProgress});
  }

  return (
    <Card>
      <Column style={styles.centered}>
        <Avatar profile={profile} size={96} />
        {Boolean(profile.photoUrl) && (
          <Button
            isCompact
            variant="dangerText"
            title={t('account.removePhoto')}
            isDisabled={isOffline}
            isLoading={deletion.isLoading}
            onPress={() => deletePhoto()}
          />
        )}
      </Column>
      <ErrorBanner
        error={upload.error}
        onRetry={() => handlePick(upload.originalArgs.image)}
      />
      <ErrorBanner error={deletion.error} onRetry={deletePhoto} />
      {upload.isLoading ? (
        <ProgressBar fraction={progress} label={t('account.uploadingPhoto')} />
      ) : (
        <ImageSourceButtons onPick={handlePick} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center'},
});
