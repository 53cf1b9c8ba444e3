import {useTranslation} from 'react-i18next';
import {useCountdown} from '../../Hooks/useCountdown';
import {formatCountdown} from '../../Services/dateTime';
import {joinDetails} from '../../Services/text';
import {StatusChip} from '../Common/StatusChip';

export const BOOKING_STATUS_STYLES = {
  awaiting_payment: {icon: 'timer-sand', tone: 'warning'},
  under_review: {icon: 'magnify', tone: 'primary'},
  confirmed: {icon: 'check-circle', tone: 'success'},
  used: {icon: 'check-all', tone: 'success'},
  cancelled: {icon: 'close-circle', tone: 'danger'},
  expired: {icon: 'timer-off-outline', tone: 'neutral'},
};

function PaymentDeadlineChip({expiresAt}) {
  const {t} = useTranslation();
  const secondsLeft = useCountdown(expiresAt);
  const status = secondsLeft > 0 ? 'awaiting_payment' : 'expired';
  return (
    <StatusChip
      {...BOOKING_STATUS_STYLES[status]}
      label={joinDetails(
        t(`trip.bookingStatuses.${status}`),
        secondsLeft > 0 && formatCountdown(secondsLeft),
      )}
    />
  );
}

/** A booking's status, with the time left while it awaits payment. A delay replaces Confirmed. */
export function BookingStatusChip({booking: {status, expiresAt, trip}}) {
  const {t} = useTranslation();
  if (status === 'awaiting_payment') {
    return <PaymentDeadlineChip expiresAt={expiresAt} />;
  }
  if (status === 'confirmed' && trip.status === 'delayed') {
    return (
      <StatusChip
        icon="clock-alert-outline"
        tone="warning"
        label={t('trip.departureStatuses.delayed')}
      />
    );
  }
  return (
    <StatusChip
      {...BOOKING_STATUS_STYLES[status]}
      label={t(`trip.bookingStatuses.${status}`)}
    />
  );
}
