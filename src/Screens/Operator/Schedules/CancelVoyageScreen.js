import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../Components/Common/ConfirmDialog';
import {useToast} from '../../../Components/Common/Toast';
import {EffectBanner} from '../../../Components/Operator/Schedules/EffectBanner';
import {ReasonFields} from '../../../Components/Operator/Schedules/ReasonFields';
import {
  useCancelVoyageMutation,
  useFetchLatestVoyageMutation,
} from '../../../Services/Api/voyagesApi';
import {formatRupiah} from '../../../Services/currency';
import {formatShortDate} from '../../../Services/dateTime';
import {buildReasonValues} from '../../../Services/voyageForm';
import {
  formatVoyageSubtitle,
  formatVoyageTitle,
} from '../../../Services/voyages';
import {ScheduleFormFrame} from './ScheduleFormFrame';

/** Cancels a voyage, after a dialog with the bookings and money affected. Route params: `{voyage}`. */
export function CancelVoyageScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {voyage} = route.params;
  const [fetchVoyage, latestVoyage] = useFetchLatestVoyageMutation();
  const [cancelVoyage, cancellation] = useCancelVoyageMutation();
  // The note of an earlier delay does not describe a cancellation.
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {...buildReasonValues(voyage), statusNote: ''},
  });

  function closeDialog() {
    latestVoyage.reset();
    cancellation.reset();
  }

  async function handleConfirm() {
    const {data} = await cancelVoyage({
      departureId: latestVoyage.data.classes[0].departureId,
      ...form.getValues(),
    });
    if (data) {
      closeDialog();
      showToast(t('schedules.cancel.done'));
      navigation.popTo('Voyage', {voyageId: voyage.id});
    }
  }

  return (
    <ScheduleFormFrame
      form={form}
      title={t('schedules.cancel.action')}
      subtitle={formatVoyageSubtitle(voyage)}
      submitTitle={t('common.continue')}
      error={latestVoyage.error}
      onSubmit={() => fetchVoyage(voyage.id)}>
      <EffectBanner voyage={voyage} message={t('schedules.cancel.effect')} />
      <ReasonFields control={form.control} />
      {latestVoyage.isSuccess && (
        <ConfirmDialog
          title={t('schedules.cancel.dialogTitle', {
            voyage: formatVoyageTitle(latestVoyage.data),
            date: formatShortDate(latestVoyage.data.departAt),
          })}
          message={t('schedules.cancel.dialogMessage', {
            count: latestVoyage.data.activeBookingCount,
            amount: formatRupiah(latestVoyage.data.paidIdr),
          })}
          confirmTitle={t('schedules.cancel.confirm')}
          cancelTitle={t('schedules.cancel.keep')}
          isLoading={cancellation.isLoading}
          error={cancellation.error}
          onConfirm={handleConfirm}
          onClose={closeDialog}
        />
      )}
    </ScheduleFormFrame>
  );
}
