import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {formatRupiah} from '../../Services/currency';
import {formatShortDate} from '../../Services/dateTime';
import {Button} from '../Common/Button';
import {ErrorBanner} from '../Common/ErrorBanner';
import {Column} from '../Common/Layout';
import {OfflineReason} from '../Common/OfflineReason';

/**
 * The choice after a cancelled voyage: move to the selected `departure`, or take the `refund`.
 * `optionCount` is undefined until the departures have loaded.
 */
export function RebookingFooter({
  departure,
  optionCount,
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
      {error ? <ErrorBanner error={error} /> : <OfflineReason />}
      <Column>
        {optionCount > 0 && (
          <Button
            title={
              departure
                ? t('bookings.rebooking.confirm', {
                    date: formatShortDate(departure.departAt),
                  })
                : t('bookings.rebooking.choose')
            }
            isLoading={isLoading}
            isDisabled={isOffline || !departure}
            onPress={() => onRebook()}
          />
        )}
        <Button
          isCompact
          variant={optionCount === 0 ? 'secondary' : 'text'}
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
