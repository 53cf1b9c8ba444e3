import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {formatRupiah} from '../../Services/currency';
import {formatShortDate} from '../../Services/dateTime';
import {Button} from '../Common/Button';
import {ErrorBanner} from '../Common/ErrorBanner';
import {Column} from '../Common/Layout';
import {OfflineReason} from '../Common/OfflineReason';

/** The two ways on from a cancelled voyage: the selected `departure`, if any, or the `refund`. */
export function RebookingFooter({
  departure,
  refund,
  isLoading,
  error,
  onRebook,
  onRefund,
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorBanner error={error} onRetry={departure && onRebook} />
      <OfflineReason />
      <Column>
        {departure && (
          <Button
            title={t('bookings.rebooking.confirm', {
              date: formatShortDate(departure.departAt),
            })}
            isLoading={isLoading}
            isDisabled={isOffline}
            onPress={() => onRebook()}
          />
        )}
        <Button
          isCompact
          variant={departure ? 'text' : 'secondary'}
          title={t('bookings.rebooking.refundInstead', {
            amount: formatRupiah(refund.amountIdr),
          })}
          isDisabled={isOffline || isLoading}
          onPress={() => onRefund(refund)}
        />
      </Column>
    </>
  );
}
