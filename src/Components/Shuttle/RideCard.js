import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {Card} from '../Common/Card';
import {SegmentedControl} from '../Common/SegmentedControl';
import {FormField} from '../Forms/FormField';
import {SelectField} from '../Forms/PickerField';
import {Stepper} from '../Forms/Stepper';
import {PickupField} from './PickupField';

const DIRECTIONS = ['pickup_from_port', 'drop_at_port'];
const MAX_ADDRESS_LENGTH = 300;

/** The fields of a ride: direction, zone, address, pickup time and passenger count. */
export function RideCard({control, zones, leadTime, maxPax}) {
  const {t} = useTranslation();
  const direction = useWatch({control, name: 'shuttleDirection'});
  return (
    <Card>
      <FormField
        component={SegmentedControl}
        control={control}
        name="shuttleDirection"
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`shuttle.directions.${value}`),
        }))}
      />
      <FormField
        component={SelectField}
        control={control}
        name="zone"
        rules={{
          validate: zone =>
            zones.some(({name}) => name === zone) || t('shuttle.zoneRequired'),
        }}
        label={t('shuttle.zone')}
        options={zones.map(({name, minPriceIdr}) => ({
          value: name,
          label: name,
          description: t('shuttle.fromPrice', {
            price: formatRupiah(minPriceIdr),
          }),
        }))}
      />
      <FormField
        control={control}
        name="pickupAddress"
        rules={{
          validate: address =>
            address.trim() !== '' || t('shuttle.addressRequired'),
          maxLength: {
            value: MAX_ADDRESS_LENGTH,
            message: t('validation.maxLength', {max: MAX_ADDRESS_LENGTH}),
          },
        }}
        label={t(`shuttle.addresses.${direction}`)}
        placeholder={t('shuttle.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField
        component={PickupField}
        control={control}
        name="pickup"
        rules={{
          validate: ({timeOfDay}) =>
            timeOfDay !== '' || t('shuttle.pickupRequired'),
        }}
        leadTime={leadTime}
      />
      <FormField
        component={Stepper}
        control={control}
        name="pax"
        label={t('shuttle.passengers')}
        max={maxPax}
      />
    </Card>
  );
}
