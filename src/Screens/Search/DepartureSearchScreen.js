import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/Common/AppText';
import {Button} from '../../Components/Common/Button';
import {ConfirmDialog} from '../../Components/Common/ConfirmDialog';
import {Column} from '../../Components/Common/Layout';
import {OfflineReason} from '../../Components/Common/OfflineReason';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {StateMessage} from '../../Components/Common/StateMessage';
import {DirectionCard} from '../../Components/Search/DirectionCard';
import {FerryDateStrip} from '../../Components/Search/FerryDateStrip';
import {PassengerCountButton} from '../../Components/Search/PassengerCountButton';
import {VoyageCard} from '../../Components/Search/VoyageCard';
import {DateStrip} from '../../Components/Sections/DateStrip';
import {useResource} from '../../Hooks/useResource';
import {useServerNow} from '../../Hooks/useServerNow';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {searchDepartures} from '../../Services/Api/departuresApi';
import {buildDepartureDraft} from '../../Services/checkoutDraft';
import {
  formatRecentTime,
  formatShortDate,
  getWibDate,
} from '../../Services/dateTime';
import {groupByVoyage} from '../../Services/departures';

const REFRESH_INTERVAL_MS = 60_000;
const HEADER_OVERLAP = 24;

/**
 * The sailings or flights of one day.
 * Route params: `{mode, direction?, date?, pax?, passengers?, sourceBooking?}`.
 * `passengers` were typed for another departure, and prefill the forms.
 * With `sourceBooking`, its passengers travel again, so Book goes straight to Checkout.
 */
export function DepartureSearchScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const navigateSignedIn = useSignInGate();
  const now = useServerNow();
  const today = getWibDate(now);
  const {mode, sourceBooking} = params;
  const [direction, setDirection] = useState(params.direction ?? 'to_island');
  const [selectedDate, setSelectedDate] = useState(params.date);
  const [pax, setPax] = useState(sourceBooking?.pax ?? params.pax ?? 1);
  const [undersizedDeparture, setUndersizedDeparture] = useState(null);

  const date = selectedDate > today ? selectedDate : today;
  const search = useResource(
    searchDepartures,
    {mode, direction, date},
    {pollingInterval: REFRESH_INTERVAL_MS},
  );
  const {items: departures, nextDate} = search.data ?? {};
  const dateStripProps = {
    value: date,
    minDate: today,
    onChange: setSelectedDate,
  };

  function startBooking(departure, seatCount) {
    setUndersizedDeparture(null);
    navigateSignedIn('Passengers', {
      departure,
      pax: seatCount,
      passengers: params.passengers,
    });
  }

  function handleBook(departure) {
    if (departure.seatsLeft < pax) {
      setUndersizedDeparture(departure);
    } else if (sourceBooking) {
      navigateSignedIn('Checkout', {
        draft: buildDepartureDraft(departure, {sourceBooking}),
      });
    } else {
      startBooking(departure, pax);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`trip.products.${mode}`)}
          onBack={navigation.goBack}
          actions={
            <PassengerCountButton
              value={pax}
              isDisabled={Boolean(sourceBooking)}
              onChange={setPax}
            />
          }
          overlap={HEADER_OVERLAP}>
          <DirectionCard
            direction={direction}
            departures={departures}
            onChange={setDirection}
          />
        </ScreenHeader>
      }>
      <ResourceList
        resource={search}
        items={departures && groupByVoyage(departures)}
        header={
          mode === 'ferry' ? (
            <FerryDateStrip
              {...dateStripProps}
              departures={departures}
              onOpenWeather={() => navigation.navigate('Weather')}
            />
          ) : (
            <DateStrip {...dateStripProps} />
          )
        }
        renderItem={voyage => (
          <VoyageCard
            departures={voyage.departures}
            now={now}
            onBook={handleBook}
          />
        )}
        empty={
          <StateMessage
            illustration="noDepartures"
            title={t(`search.empty.${mode}`)}
            message={!nextDate && t('search.empty.noLaterDate')}
          />
        }
        footer={
          departures && (
            <Column gap="md">
              {nextDate && (
                <Button
                  variant="tonal"
                  title={t('search.nextDate', {
                    date: formatShortDate(nextDate),
                  })}
                  onPress={() => setSelectedDate(nextDate)}
                />
              )}
              <OfflineReason />
              <AppText variant="caption" color="textSecondary" align="center">
                {t('search.updatedAt', {
                  time: formatRecentTime(search.updatedAt, now),
                })}
              </AppText>
            </Column>
          )
        }
      />
      {undersizedDeparture && (
        <ConfirmDialog
          variant="primary"
          title={t('search.tooFewSeatsTitle', {pax})}
          message={t('errors.insufficient_seats', {
            count: undersizedDeparture.seatsLeft,
          })}
          confirmTitle={t('search.bookRemainingSeats', {
            count: undersizedDeparture.seatsLeft,
          })}
          cancelTitle={t('search.chooseAnother')}
          onConfirm={() =>
            startBooking(undersizedDeparture, undersizedDeparture.seatsLeft)
          }
          onClose={() => setUndersizedDeparture(null)}
        />
      )}
    </Screen>
  );
}
