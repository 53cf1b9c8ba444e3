import {useTranslation} from 'react-i18next';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {
  describeCancellation,
  formatVesselAndClass,
} from '../../Services/bookingText';
import {formatRupiah} from '../../Services/currency';
import {formatTimestamp} from '../../Services/dateTime';
import {joinDetails} from '../../Services/text';
import {formatRoute} from '../../Services/tripText';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {SectionedCard} from '../Common/Card';
import {Column} from '../Common/Layout';
import {ListRow} from '../Common/ListRow';
import {ResourceList} from '../Common/ResourceList';
import {StateMessage} from '../Common/StateMessage';
import {RadioCard} from '../Forms/RadioCard';

const WEATHER_REASONS = ['high_waves', 'bad_weather'];

function RebookingOffer({booking, refund, isCompact}) {
  const {t} = useTranslation();
  const {type, trip, pax} = booking;
  const {title, message: operatorNote} = describeCancellation(booking);
  const message = t(`bookings.rebooking.offer.${type}`, {
    amount: formatRupiah(refund.amountIdr),
  });
  const illustration = WEATHER_REASONS.includes(trip.statusReason)
    ? 'highWaves'
    : 'noDepartures';
  return (
    <Column gap="sm">
      {isCompact ? (
        <Banner tone="warning" title={title} message={message} />
      ) : (
        <StateMessage
          illustration={illustration}
          title={title}
          message={message}
        />
      )}
      {Boolean(operatorNote) && (
        <Banner icon="bullhorn-outline" message={operatorNote} />
      )}
      <AppText role="heading" variant="heading">
        {t(`bookings.rebooking.options.${type}`, {count: pax})}
      </AppText>
    </Column>
  );
}

/** Why a voyage was cancelled, and the departures in the `options` Resource that can replace it. */
export function RebookingOptionList({
  booking,
  refund,
  options,
  selectedId,
  onSelect,
}) {
  const {t} = useTranslation();
  // The illustration must not push the departures, or Retry, out of view.
  const isCompact =
    useIsNarrowLayout() || (Boolean(options.error) && !options.data);

  function renderOption(departure) {
    const isOtherTerminal =
      departure.mainlandTerminal !== booking.trip.mainlandTerminal;
    return (
      <RadioCard
        title={[
          formatTimestamp(departure.departAt),
          isOtherTerminal && formatRoute(departure),
        ]
          .filter(Boolean)
          .join('\n')}
        subtitle={joinDetails(
          formatVesselAndClass(departure),
          t('trip.seatsLeft', {count: departure.seatsLeft}),
        )}
        isSelected={departure.id === selectedId}
        onPress={() => onSelect(departure.id)}
      />
    );
  }

  return (
    <ResourceList
      resource={options}
      header={
        <RebookingOffer
          booking={booking}
          refund={refund}
          isCompact={isCompact}
        />
      }
      renderItem={renderOption}
      empty={
        <SectionedCard>
          <ListRow
            tone="neutral"
            icon="calendar-clock-outline"
            title={t('bookings.rebooking.emptyTitle')}
            subtitle={t('bookings.rebooking.emptyMessage')}
          />
        </SectionedCard>
      }
    />
  );
}
