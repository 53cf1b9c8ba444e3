import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../Components/Common/ConfirmDialog';
import {EffectBanner} from '../../../Components/Operator/Schedules/EffectBanner';
import {ReasonFields} from '../../../Components/Operator/Schedules/ReasonFields';
import {useReturnOnSuccess} from '../../../Hooks/useReturnOnSuccess';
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
export function CancelVoyageScreen({route}) {
  const {t} = useTranslation();
  const {voyage} = route.params;
  const [fetchVoyage, latestVoyage] = useFetchLatestVoyageMutation();
  const [cancelVoyage, cancellation] = useCancelVoyageMutation();
  useReturnOnSuccess(cancellation.isSuccess, t('schedules.cancel.done'));
  // The note of an earlier delay does not describe a cancellation.
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {...buildReasonValues(voyage), statusNote: ''},
  });

  function closeDialog() {
    // Closing would suggest that a request in flight was withdrawn.
    if (!cancellation.isLoading) {
      latestVoyage.reset();
      cancellation.reset();
    }
  }

  const handleConfirm = () =>
    cancelVoyage({
      departureId: latestVoyage.data.classes[0].departureId,
      ...form.getValues(),
    });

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
      {latestVoyage.isSuccess && !cancellation.isSuccess && (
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
