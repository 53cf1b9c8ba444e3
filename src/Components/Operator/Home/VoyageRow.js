import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../../Services/text';
import {
  formatCheckedInCount,
  formatFormerTime,
  formatVoyageTitle,
} from '../../../Services/voyages';
import {DEPARTURE_STATUS_STYLES} from '../../Cards/departureStatusStyles';
import {PRODUCT_STYLES} from '../../Cards/productStyles';
import {ListRow} from '../../Common/ListRow';

/** One of today's voyages in a list: its check-in count, and its status unless it is on schedule. */
export function VoyageRow({voyage, onPress}) {
  const {t} = useTranslation();
  const {mode, status} = voyage;
  const isOnSchedule = status === 'scheduled';
  return (
    <ListRow
      {...(isOnSchedule
        ? PRODUCT_STYLES[mode]
        : DEPARTURE_STATUS_STYLES[status])}
      title={formatVoyageTitle(voyage)}
      subtitle={joinDetails(
        !isOnSchedule && t(`trip.departureStatuses.${status}`),
        voyage.isDepartureTimeUnknown && formatFormerTime(voyage),
        voyage.vesselOrFlightNo,
        status !== 'cancelled' && formatCheckedInCount(voyage),
      )}
      onPress={onPress}
    />
  );
}
