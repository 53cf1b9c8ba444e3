import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../Components/Common/Card';
import {DepartureFields} from '../../../Components/Operator/Schedules/DepartureFields';
import {EffectBanner} from '../../../Components/Operator/Schedules/EffectBanner';
import {useReturnOnSuccess} from '../../../Hooks/useReturnOnSuccess';
import {useServerNow} from '../../../Hooks/useServerNow';
import {useResumeVoyageMutation} from '../../../Services/Api/voyagesApi';
import {getWibDate, isBefore} from '../../../Services/dateTime';
import {buildNewTimeValues, getDepartAt} from '../../../Services/voyageForm';
import {formatVoyageSubtitle} from '../../../Services/voyages';
import {ScheduleFormFrame} from './ScheduleFormFrame';

/** Returns a delayed voyage to `scheduled`, at a time that is still ahead. Route params: `{voyage}`. */
export function ResumeVoyageScreen({route}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const today = getWibDate(now);
  const {voyage} = route.params;
  const [resumeVoyage, {error, isSuccess}] = useResumeVoyageMutation();
  useReturnOnSuccess(isSuccess, t('schedules.resume.done'));
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildNewTimeValues(voyage, today),
  });

  const handleSubmit = values =>
    resumeVoyage({
      voyageId: voyage.id,
      departAt: getDepartAt(values),
    });

  return (
    <ScheduleFormFrame
      form={form}
      title={t('schedules.resume.action')}
      subtitle={formatVoyageSubtitle(voyage)}
      submitTitle={t('schedules.resume.submit')}
      error={error}
      onSubmit={handleSubmit}>
      <EffectBanner voyage={voyage} message={t('schedules.resume.effect')} />
      <Card>
        <DepartureFields
          control={form.control}
          minDate={today}
          timeHint={t('schedules.keepsDuration')}
          validateDepartAt={departAt =>
            isBefore(now, departAt) || t('errors.departure_in_past')
          }
        />
      </Card>
    </ScheduleFormFrame>
  );
}
