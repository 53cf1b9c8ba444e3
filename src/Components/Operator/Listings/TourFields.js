import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../../Hooks/useAppConfig';
import {buildCountRules} from '../../../Services/fieldValidation';
import {LISTING_LIMITS} from '../../../Services/listingForms';
import {buildLineRules} from '../../../Services/listingValidation';
import {FormField} from '../../Forms/FormField';
import {FormCard} from '../FormCard';
import {BilingualFields} from './BilingualFields';
import {DescriptionCard} from './DescriptionCard';
import {PhotosCard} from './PhotosCard';
import {PriceField} from './PriceField';

const LIST_FIELDS = ['itinerary', 'included'];

/** The cards of the tour form. */
export function TourFields({control, gallery}) {
  const {t} = useTranslation();
  const {maxCapacity} = useAppConfig();
  return (
    <>
      <PhotosCard gallery={gallery} />
      <DescriptionCard control={control} titleField="title" />
      <FormCard title={t('listings.sections.sale')}>
        <PriceField control={control} label={t('listings.fields.tourPrice')} />
        <FormField
          control={control}
          name="durationHours"
          rules={buildCountRules(LISTING_LIMITS.durationHours)}
          label={t('listings.fields.durationHours')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="maxParticipants"
          rules={buildCountRules(maxCapacity)}
          label={t('listings.fields.maxParticipants')}
          inputMode="numeric"
        />
      </FormCard>
      {LIST_FIELDS.map(name => (
        <FormCard
          key={name}
          title={t(`tours.${name}`)}
          hint={t(`listings.hints.${name}`)}>
          <BilingualFields
            multiline
            control={control}
            name={name}
            rules={buildLineRules()}
          />
        </FormCard>
      ))}
    </>
  );
}
