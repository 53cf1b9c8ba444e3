import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../../Hooks/useAppConfig';
import {IconText} from '../../Common/IconText';
import {ImageSourceButtons} from '../../Forms/ImageSourceButtons';
import {FormCard} from '../FormCard';
import {PhotoRow} from './PhotoRow';

/** A listing's photos and the ways to add one. `gallery` comes from `useListingPhotos`. */
export function PhotosCard({gallery}) {
  const {t} = useTranslation();
  const {maxListingPhotoCount} = useAppConfig();
  return (
    <FormCard
      title={t('listings.photos.title')}
      hint={t('listings.photos.hint', {max: maxListingPhotoCount})}>
      {gallery.photos.map((photo, index) => (
        <PhotoRow
          key={photo.key}
          photo={photo}
          number={index + 1}
          onSetCover={() => gallery.setCover(photo)}
          onRetry={() => gallery.uploadPhoto(photo)}
          onRemove={() => gallery.removePhoto(photo)}
        />
      ))}
      {gallery.photos.length < maxListingPhotoCount ? (
        <ImageSourceButtons onPick={gallery.addPhoto} />
      ) : (
        <IconText icon="information-outline" text={t('listings.photos.full')} />
      )}
    </FormCard>
  );
}
