import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  buildCountRules,
  buildRequiredTextRules,
} from '../../../Services/fieldValidation';
import {LISTING_LIMITS} from '../../../Services/listingForms';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {FormField} from '../../Forms/FormField';
import {PortField} from '../../Shuttle/PortField';
import {VEHICLE_ICONS} from '../../Shuttle/vehicleIcons';
import {FormCard} from '../FormCard';
import {PriceField} from './PriceField';
import {ZoneField} from './ZoneField';

/** The cards of the shuttle fare form. */
export function ShuttleFareFields({control}) {
  const {t} = useTranslation();
  const port = useWatch({control, name: 'port'});
  return (
    <>
      <FormCard
        title={t('listings.sections.route')}
        hint={t('listings.hints.route')}>
        <PortField control={control} />
        <FormField
          component={ZoneField}
          control={control}
          name="zone"
          rules={buildRequiredTextRules(LISTING_LIMITS.labelLength)}
          label={t('shuttle.zone')}
          port={port}
        />
      </FormCard>
      <FormCard title={t('shuttle.vehicle')}>
        <FormField
          component={SegmentedControl}
          control={control}
          name="vehicle"
          options={Object.keys(VEHICLE_ICONS).map(value => ({
            value,
            label: t(`trip.vehicles.${value}`),
          }))}
        />
        <FormField
          control={control}
          name="seats"
          rules={buildCountRules(LISTING_LIMITS.vehicleSeats)}
          label={t('listings.fields.seats')}
          inputMode="numeric"
        />
        <PriceField control={control} label={t('listings.fields.ridePrice')} />
      </FormCard>
    </>
  );
}
