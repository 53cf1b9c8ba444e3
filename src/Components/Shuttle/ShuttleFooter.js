import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {OfflineReason} from '../Common/OfflineReason';
import {PriceFooter} from '../Sections/PriceFooter';

/** The total and Continue. A ride has no `fare` before it has a zone, or when no vehicle seats `pax`. */
export function ShuttleFooter({fare, hasZone, pax, isTooSoon, onContinue}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (fare) {
    return (
      <PriceFooter
        itemLabel={t(`trip.vehicles.${fare.vehicle}`)}
        subtotalIdr={fare.priceIdr}
        isDisabled={isTooSoon}
        onContinue={onContinue}
      />
    );
  }
  return (
    <>
      {hasZone && (
        <Banner
          role="alert"
          aria-live="polite"
          tone="warning"
          icon="account-alert-outline"
          message={t('shuttle.noVehicleFits', {pax})}
        />
      )}
      <OfflineReason />
      <Button
        title={t('common.continue')}
        isDisabled={hasZone || isTooSoon || isOffline}
        onPress={onContinue}
      />
    </>
  );
}
