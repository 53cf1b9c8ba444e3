import {useTranslation} from 'react-i18next';
import {formatTimestamp} from '../../Services/dateTime';
import {BOOKING_STATUS_STYLES} from '../Cards/BookingStatusChip';
import {Card} from '../Common/Card';
import {Timeline} from '../Sections/Timeline';

/** A card with every status change of a booking, oldest first, and the operator's notes. */
export function BookingTimeline({booking}) {
  const {t} = useTranslation();
  const steps = booking.statusHistory.map(
    ({status, reason, note, createdAt}) => ({
      ...BOOKING_STATUS_STYLES[status],
      title: t(`bookings.events.${reason}`),
      details: [note, formatTimestamp(createdAt)],
    }),
  );
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
