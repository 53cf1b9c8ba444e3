import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../Components/Common/Card';
import {IconText} from '../../../Components/Common/IconText';
import {SegmentedControl} from '../../../Components/Common/SegmentedControl';
import {FormField} from '../../../Components/Forms/FormField';
import {DepartureFields} from '../../../Components/Operator/Schedules/DepartureFields';
import {EffectBanner} from '../../../Components/Operator/Schedules/EffectBanner';
import {ReasonFields} from '../../../Components/Operator/Schedules/ReasonFields';
import {useReturnOnSuccess} from '../../../Hooks/useReturnOnSuccess';
import {useServerNow} from '../../../Hooks/useServerNow';
import {useDelayVoyageMutation} from '../../../Services/Api/voyagesApi';
import {formatDateTime, getWibDate, isBefore} from '../../../Services/dateTime';
import {
  buildNewTimeValues,
  buildReasonValues,
  getDepartAt,
} from '../../../Services/voyageForm';
import {formatVoyageSubtitle} from '../../../Services/voyages';
import {ScheduleFormFrame} from './ScheduleFormFrame';

/** Delays a voyage to a new time or until further notice, or changes its delay. Route params: `{voyage}`. */
export function DelayVoyageScreen({route}) {
  const {t} = useTranslation();
  const today = getWibDate(useServerNow());
  const {voyage} = route.params;
  const voyageDate = getWibDate(voyage.departAt);
  const [delayVoyage, {error, isSuccess}] = useDelayVoyageMutation();
  useReturnOnSuccess(isSuccess, t('schedules.delay.done'));
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      isDepartureTimeUnknown: voyage.isDepartureTimeUnknown,
      ...buildNewTimeValues(voyage, today),
      ...buildReasonValues(voyage),
    },
  });
  const {control} = form;
  const isTimeUnknown = useWatch({control, name: 'isDepartureTimeUnknown'});

  // An existing delay can also be shortened.
  const validateDepartAt = departAt =>
    voyage.status === 'delayed' ||
    isBefore(voyage.departAt, departAt) ||
    t('schedules.delay.notLater', {time: formatDateTime(voyage.departAt)});

  const handleSubmit = values =>
    delayVoyage({
      voyageId: voyage.id,
      statusReason: values.statusReason,
      statusNote: values.statusNote,
      departAt: isTimeUnknown ? undefined : getDepartAt(values),
    });

  return (
    <ScheduleFormFrame
      form={form}
      title={t('schedules.delay.action')}
      subtitle={formatVoyageSubtitle(voyage)}
      submitTitle={t('schedules.delay.submit')}
      error={error}
      onSubmit={handleSubmit}>
      <EffectBanner voyage={voyage} message={t('schedules.delay.effect')} />
      <Card>
        <FormField
          component={SegmentedControl}
          control={control}
          name="isDepartureTimeUnknown"
          rules={{onChange: () => form.clearErrors('departTime')}}
          options={[
            {value: false, label: t('schedules.delay.newTime')},
            {value: true, label: t('schedules.delay.unknownTime')},
          ]}
        />
        {isTimeUnknown ? (
          <IconText
            icon="information-outline"
            text={t('schedules.delay.unknownTimeHint')}
          />
        ) : (
          <DepartureFields
            control={control}
            minDate={voyageDate < today ? voyageDate : today}
            timeHint={t('schedules.keepsDuration')}
            validateDepartAt={validateDepartAt}
          />
        )}
      </Card>
      <ReasonFields control={control} />
    </ScheduleFormFrame>
  );
}
