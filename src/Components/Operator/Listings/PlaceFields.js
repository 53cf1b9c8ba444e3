import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  buildRequiredTextRules,
  buildTextRules,
} from '../../../Services/fieldValidation';
import {LISTING_LIMITS} from '../../../Services/listingForms';
import {PLACE_KINDS} from '../../../Services/places';
import {buildCoordinateRules} from '../../../Services/listingValidation';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {FormField} from '../../Forms/FormField';
import {FormCard} from '../FormCard';
import {CoordinateField} from './CoordinateField';
import {DescriptionCard} from './DescriptionCard';
import {LocationPreview} from './LocationPreview';
import {PhotosCard} from './PhotosCard';

const AXES = ['lat', 'lng'];

/** The cards of the form for a destination, dish or hotel. */
export function PlaceFields({control, setValue, gallery}) {
  const {t} = useTranslation();
  const kind = useWatch({control, name: 'kind'});
  const coordinateHint = t(
    kind === 'culinary'
      ? 'listings.hints.optionalCoordinates'
      : 'listings.hints.coordinates',
  );

  function handlePair(pair) {
    for (const axis of AXES) {
      setValue(axis, String(pair[axis]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <FormField
        component={SegmentedControl}
        control={control}
        name="kind"
        options={PLACE_KINDS.map(value => ({
          value,
          label: t(`listings.categories.${value}.label`),
        }))}
      />
      <PhotosCard gallery={gallery} />
      <DescriptionCard control={control} titleField="name" />
      <FormCard title={t('listings.sections.price')}>
        <FormField
          control={control}
          name="priceHint"
          rules={buildTextRules(LISTING_LIMITS.labelLength)}
          label={t(`explore.priceLabels.${kind}`)}
          hint={t('listings.hints.priceHint')}
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormCard>
      <FormCard title={t('listings.sections.location')}>
        <FormField
          control={control}
          name="area"
          rules={buildRequiredTextRules(LISTING_LIMITS.labelLength)}
          label={t('listings.fields.area')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {AXES.map(axis => (
          <FormField
            key={axis}
            component={CoordinateField}
            control={control}
            name={axis}
            rules={buildCoordinateRules(axis)}
            label={t(`listings.fields.${axis}`)}
            hint={axis === 'lat' && coordinateHint}
            onPair={handlePair}
          />
        ))}
        <LocationPreview control={control} />
      </FormCard>
    </>
  );
}
