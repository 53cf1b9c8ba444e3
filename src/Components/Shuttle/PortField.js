import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../Common/SegmentedControl';
import {FormField} from '../Forms/FormField';

const PORTS = ['island', 'mainland'];

/** The `port` of a ride or a shuttle fare. */
export function PortField({control}) {
  const {t} = useTranslation();
  return (
    <FormField
      component={SegmentedControl}
      control={control}
      name="port"
      options={PORTS.map(value => ({value, label: t(`trip.ports.${value}`)}))}
    />
  );
}
