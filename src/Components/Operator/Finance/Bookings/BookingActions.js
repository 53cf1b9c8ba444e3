import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActive} from '../../../../Services/bookingStatus';
import {SectionedCard} from '../../../Common/Card';
import {ListRow} from '../../../Common/ListRow';
import {CallRow} from '../../../Sections/CallRow';
import {CancellationSheet} from './CancellationSheet';
import {LateTransferSheet} from './LateTransferSheet';

/** An operator's actions on a booking: call, review or record a transfer, and cancel. */
export function BookingActions({booking, onReviewReceipt}) {
  const {t} = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  // The server records no transfer while a receipt waits, because both could be the same money.
  const hasReceiptToReview = booking.payments.some(
    ({status}) => status === 'under_review',
  );
  const sheetProps = {booking, onClose: () => setSheetName(null)};

  return (
    <>
      <SectionedCard>
        {Boolean(booking.contactPhone) && (
          <CallRow
            title={t('finance.callTraveller')}
            phone={booking.contactPhone}
          />
        )}
        {hasReceiptToReview ? (
          <ListRow
            icon="receipt-text-check-outline"
            tone="warning"
            title={t('finance.reviewReceipt.title')}
            subtitle={t('finance.reviewReceipt.subtitle')}
            onPress={() => onReviewReceipt()}
          />
        ) : (
          <ListRow
            icon="bank-plus"
            title={t('finance.transfer.title')}
            subtitle={t('finance.transfer.subtitle')}
            onPress={() => setSheetName('transfer')}
          />
        )}
        {isActive(booking) && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title={t('bookings.cancel.action')}
            onPress={() => setSheetName('cancellation')}
          />
        )}
      </SectionedCard>
      {sheetName === 'transfer' && <LateTransferSheet {...sheetProps} />}
      {sheetName === 'cancellation' && <CancellationSheet {...sheetProps} />}
    </>
  );
}
