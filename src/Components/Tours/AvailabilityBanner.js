import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {Banner} from '../Common/Banner';
import {ErrorBanner} from '../Common/ErrorBanner';

/** Why a date cannot be booked for `pax`, from its `availability` Resource. Nothing when it can. */
export function AvailabilityBanner({
  availability: {data, error, refetch},
  pax,
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (error) {
    return !isOffline && <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    data?.seatsLeft < pax && (
      <Banner
        role="alert"
        aria-live="polite"
        tone="warning"
        icon="account-alert-outline"
        message={t(data.seatsLeft === 0 ? 'tours.full' : 'tours.tooFewSeats', {
          pax,
        })}
      />
    )
  );
}
