import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../Components/Common/ConfirmDialog';
import {ClassFields} from '../../../Components/Operator/Schedules/ClassFields';
import {RouteFields} from '../../../Components/Operator/Schedules/RouteFields';
import {TimeFields} from '../../../Components/Operator/Schedules/TimeFields';
import {useReturnOnSuccess} from '../../../Hooks/useReturnOnSuccess';
import {
  useFetchLatestVoyageMutation,
  useUpdateVoyageMutation,
} from '../../../Services/Api/voyagesApi';
import {
  buildVoyageInput,
  buildVoyageValues,
  willNotifyTravellers,
} from '../../../Services/voyageForm';
import {formatVoyageSubtitle} from '../../../Services/voyages';
import {ScheduleFormFrame} from './ScheduleFormFrame';

/** Edits one voyage, and asks first when that notifies travellers. Route params: `{voyage}`. */
export function EditVoyageScreen({route}) {
  const {t} = useTranslation();
  const {voyage} = route.params;
  const [fetchVoyage, latestVoyage] = useFetchLatestVoyageMutation();
  const [updateVoyage, update] = useUpdateVoyageMutation();
  useReturnOnSuccess(update.isSuccess, t('schedules.edit.done'));
  const [unconfirmedInput, setUnconfirmedInput] = useState(null);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildVoyageValues(voyage),
  });

  const saveVoyage = input => updateVoyage({voyageId: voyage.id, ...input});

  async function handleSubmit(values) {
    update.reset();
    const input = buildVoyageInput(values);
    const {data} = await fetchVoyage(voyage.id);
    if (!data) {
      return;
    }
    if (willNotifyTravellers(data, input)) {
      setUnconfirmedInput(input);
    } else {
      await saveVoyage(input);
    }
  }

  return (
    <ScheduleFormFrame
      form={form}
      title={t('schedules.edit.action')}
      subtitle={formatVoyageSubtitle(voyage)}
      submitTitle={t('common.save')}
      error={!unconfirmedInput && (latestVoyage.error ?? update.error)}
      onSubmit={handleSubmit}>
      <RouteFields form={form} />
      <TimeFields form={form} savedDepartAt={voyage.departAt} />
      <ClassFields form={form} savedClasses={voyage.classes} />
      {unconfirmedInput && !update.isSuccess && (
        <ConfirmDialog
          variant="primary"
          title={t('schedules.edit.dialogTitle')}
          message={t('schedules.edit.dialogMessage', {
            count: latestVoyage.data.activeBookingCount,
          })}
          confirmTitle={t('schedules.edit.confirm')}
          cancelTitle={t('common.discard.cancel')}
          isLoading={update.isLoading}
          error={update.error}
          onConfirm={() => saveVoyage(unconfirmedInput)}
          onClose={() => setUnconfirmedInput(null)}
        />
      )}
    </ScheduleFormFrame>
  );
}
