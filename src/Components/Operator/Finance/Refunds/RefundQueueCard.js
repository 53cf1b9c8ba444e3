import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatRupiah} from '../../../../Services/currency';
import {formatShortDate} from '../../../../Services/dateTime';
import {canClaimRefund} from '../../../../Services/refunds';
import {groupCharacters} from '../../../../Services/text';
import {spacing} from '../../../../Theme';
import {Button} from '../../../Common/Button';
import {CardSection, SectionedCard} from '../../../Common/Card';
import {CopyRow} from '../../../Common/CopyRow';
import {LabeledValue} from '../../../Common/LabeledValue';
import {Column} from '../../../Common/Layout';
import {ListRow} from '../../../Common/ListRow';
import {CallRow} from '../../../Sections/CallRow';
import {BookingLinkRow} from '../BookingLinkRow';
import {ProviderRefusalBanner} from './ProviderRefusalBanner';

const ACCOUNT_GROUP_SIZE = 4;

function RefundButtons({refund, onRequest, onComplete}) {
  const {t} = useTranslation();
  if (canClaimRefund(refund)) {
    return (
      <Button
        isCompact
        variant="secondary"
        title={t(
          refund.isProviderRefused
            ? 'refund.addAccount'
            : 'finance.refunds.request',
        )}
        onPress={() => onRequest(refund)}
      />
    );
  }
  return (
    <Column>
      <Button
        isCompact
        icon="check"
        title={t('finance.refunds.markSent')}
        onPress={() => onComplete(refund)}
      />
      <Button
        isCompact
        variant="text"
        title={t('finance.refunds.changeAccount')}
        onPress={() => onRequest(refund)}
        style={styles.lastButton}
      />
    </Column>
  );
}

/** An open refund: the account to send it to, or, without one, the traveller to ask for it. */
export function RefundQueueCard({
  item: {refund, booking},
  onOpenBooking,
  onRequest,
  onComplete,
}) {
  const {t} = useTranslation();
  const {amountIdr, bankAccount} = refund;

  return (
    <SectionedCard>
      <BookingLinkRow
        booking={booking}
        subtitle={t(`refund.reasons.${refund.reason}`)}
        onPress={onOpenBooking}
      />
      {bankAccount ? (
        <>
          <ListRow
            icon="bank-outline"
            title={bankAccount.bankName}
            subtitle={bankAccount.accountHolder}
          />
          <CopyRow
            label={t('refund.accountNumber')}
            value={groupCharacters(
              bankAccount.accountNumber,
              ACCOUNT_GROUP_SIZE,
            )}
            copiedText={bankAccount.accountNumber}
          />
          <CopyRow
            label={t('finance.refunds.amount')}
            value={formatRupiah(amountIdr)}
            copiedText={String(amountIdr)}
          />
        </>
      ) : (
        <CardSection>
          <LabeledValue
            variant="numericValue"
            label={t('finance.refunds.owedSince', {
              date: formatShortDate(refund.createdAt),
            })}
            value={formatRupiah(amountIdr)}
          />
        </CardSection>
      )}
      {!bankAccount && Boolean(booking.contactPhone) && (
        <CallRow
          title={t('finance.callTraveller')}
          phone={booking.contactPhone}
        />
      )}
      <CardSection>
        {refund.isProviderRefused && (
          <ProviderRefusalBanner refund={refund} booking={booking} />
        )}
        <RefundButtons
          refund={refund}
          onRequest={onRequest}
          onComplete={onComplete}
        />
      </CardSection>
    </SectionedCard>
  );
}

const styles = StyleSheet.create({
  lastButton: {marginBottom: -spacing.sm},
});
