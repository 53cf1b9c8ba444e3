import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppConfig} from '../../../Hooks/useAppConfig';
import {SEAT_CLASSES} from '../../../Services/voyageForm';
import {IconText} from '../../Common/IconText';
import {Row} from '../../Common/Layout';
import {AmountField, buildAmountRules} from '../../Forms/AmountField';
import {FormField} from '../../Forms/FormField';
import {FormCard} from '../FormCard';
import {ChipSetField} from './ChipSetField';

function FareAndCapacityFields({control, seatClass, seatsSold}) {
  const {t} = useTranslation();
  const {maxPriceIdr, maxCapacity} = useAppConfig();
  const className = t(`trip.classes.${seatClass}`);

  function validateCapacity(text) {
    if (!/^\d+$/.test(text.trim()) || Number(text) > maxCapacity) {
      return t('validation.integer', {min: seatsSold, max: maxCapacity});
    }
    return (
      Number(text) >= seatsSold ||
      t('errors.capacity_below_seats_sold', {seatsSold})
    );
  }

  return (
    <Row style={styles.row}>
      <FormField
        component={AmountField}
        control={control}
        name={`classes.${seatClass}.fare`}
        rules={buildAmountRules({maxIdr: maxPriceIdr})}
        label={t('schedules.form.fare', {className})}
        style={styles.fare}
      />
      <FormField
        control={control}
        name={`classes.${seatClass}.capacity`}
        rules={{validate: validateCapacity}}
        label={t('schedules.form.capacity')}
        aria-label={t('schedules.form.classCapacity', {className})}
        hint={seatsSold > 0 && t('schedules.form.seatsSold', {seatsSold})}
        inputMode="numeric"
        maxLength={6}
        style={styles.capacity}
      />
    </Row>
  );
}

/** The classes on sale, each with its fare and capacity. `savedClasses` set the lower limits of an edit. */
export function ClassFields({form: {control, clearErrors}, savedClasses = []}) {
  const {t} = useTranslation();
  const offeredClasses = useWatch({control, name: 'offeredClasses'});
  const getSeatsSold = name =>
    savedClasses.find(seatClass => seatClass.class === name)?.seatsSold ?? 0;

  function validateOfferedClasses(names) {
    if (
      SEAT_CLASSES.some(name => getSeatsSold(name) > 0 && !names.includes(name))
    ) {
      return t('errors.class_has_bookings');
    }
    return names.length > 0 || t('schedules.form.noClass');
  }

  return (
    <FormCard title={t('schedules.form.classes')}>
      <FormField
        component={ChipSetField}
        control={control}
        name="offeredClasses"
        rules={{
          validate: validateOfferedClasses,
          onChange: () => clearErrors('classes'),
        }}
        label={t('schedules.form.offeredClasses')}
        options={SEAT_CLASSES.map(value => ({
          value,
          label: t(`trip.classes.${value}`),
        }))}
      />
      {offeredClasses.map(name => (
        <FareAndCapacityFields
          key={name}
          control={control}
          seatClass={name}
          seatsSold={getSeatsSold(name)}
        />
      ))}
      {offeredClasses.length > 0 && (
        <IconText
          icon="information-outline"
          text={t('schedules.form.classesHint')}
        />
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  fare: {flex: 3},
  capacity: {flex: 2},
});
