import {useTranslation} from 'react-i18next';
import {Banner} from '../../Common/Banner';

/** What a change of status does, and how many bookings hear of it. */
export function EffectBanner({voyage: {activeBookingCount}, message}) {
  const {t} = useTranslation();
  return (
    <Banner
      icon="bell-ring-outline"
      title={t('schedules.notifiedBookings', {count: activeBookingCount})}
      message={message}
    />
  );
}
