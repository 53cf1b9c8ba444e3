import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {formatTime} from '../../Services/dateTime';
import {
  buildArrivalShuttleParams,
  buildReturnSearchParams,
} from '../../Services/relatedTrips';
import {joinDetails} from '../../Services/text';
import {PRODUCT_STYLES} from '../Cards/productStyles';
import {SectionedCard} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

/** Offers the return trip and a shuttle for a paid ferry or flight. The callbacks receive route params. */
export function RelatedTrips({booking, now, onBookReturn, onAddShuttle}) {
  const {t} = useTranslation();
  const {shuttleLeadTimeHours} = useAppConfig();
  const returnParams = buildReturnSearchParams(booking);
  const shuttleParams = buildArrivalShuttleParams(booking, {
    now,
    leadTimeHours: shuttleLeadTimeHours,
  });
  return (
    returnParams && (
      <SectionedCard>
        <ListRow
          icon="swap-horizontal"
          title={t('bookings.returnTrip')}
          subtitle={t('bookings.samePassengers')}
          onPress={() => onBookReturn(returnParams)}
        />
        {shuttleParams && (
          <ListRow
            {...PRODUCT_STYLES.shuttle}
            title={t('bookings.addShuttle')}
            subtitle={joinDetails(
              t(`trip.ports.${shuttleParams.port}`),
              t('trip.pickupTime', {time: formatTime(shuttleParams.pickupAt)}),
            )}
            onPress={() => onAddShuttle(shuttleParams)}
          />
        )}
      </SectionedCard>
    )
  );
}
