import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StatusBarBackdrop} from '../../Components/Common/StatusBarBackdrop';
import {DateStrip} from '../../Components/Sections/DateStrip';
import {PhotoHeader} from '../../Components/Sections/PhotoHeader';
import {PriceFooter} from '../../Components/Sections/PriceFooter';
import {AvailabilityBanner} from '../../Components/Tours/AvailabilityBanner';
import {IncludedItems} from '../../Components/Tours/IncludedItems';
import {Itinerary} from '../../Components/Tours/Itinerary';
import {ParticipantsCard} from '../../Components/Tours/ParticipantsCard';
import {TourOverview} from '../../Components/Tours/TourOverview';
import {TourSection} from '../../Components/Tours/TourSection';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useResource} from '../../Hooks/useResource';
import {useServerNow} from '../../Hooks/useServerNow';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {getLocalizedField} from '../../Localization/i18n';
import {getTourAvailability, listTours} from '../../Services/Api/toursApi';
import {buildTourDraft} from '../../Services/checkoutDraft';
import {addDays, getWibDate} from '../../Services/dateTime';

/** One tour, with the date and participant count to book. Route params: `{tour}`. */
export function TourDetailScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const navigateSignedIn = useSignInGate();
  const {tourLeadTimeDays} = useAppConfig();
  const minDate = addDays(getWibDate(useServerNow()), tourLeadTimeDays);
  const [selectedDate, setSelectedDate] = useState(minDate);
  const [pax, setPax] = useState(1);

  // The list is refetched on return from Checkout, so it has any new price.
  const tours = useResource(listTours).data?.items;
  const tour = tours?.find(({id}) => id === params.tour.id) ?? params.tour;
  const date = selectedDate > minDate ? selectedDate : minDate;
  const availability = useResource(getTourAvailability, {
    tourId: tour.id,
    date,
  });
  const isBookable = !availability.error && availability.data?.seatsLeft >= pax;

  function handleContinue() {
    navigateSignedIn('Checkout', {
      draft: buildTourDraft(tour, {serviceDate: date, pax}),
    });
  }

  return (
    <Screen
      header={<StatusBarBackdrop isTranslucent />}
      footer={
        <>
          <AvailabilityBanner availability={availability} pax={pax} />
          <PriceFooter
            itemLabel={t('trip.participantCount', {count: pax})}
            subtotalIdr={tour.priceIdr * pax}
            isDisabled={!isBookable}
            onContinue={handleContinue}
          />
        </>
      }>
      <ScrollContent>
        <PhotoHeader
          listing={tour}
          title={getLocalizedField(tour, 'title')}
          onBack={navigation.goBack}
        />
        <TourOverview tour={tour} />
        <TourSection title={t('tours.date')}>
          <DateStrip
            value={date}
            minDate={minDate}
            onChange={setSelectedDate}
          />
          <ParticipantsCard
            tour={tour}
            availability={availability}
            value={pax}
            onChange={setPax}
          />
        </TourSection>
        <Itinerary lines={getLocalizedField(tour, 'itinerary')} />
        <IncludedItems items={getLocalizedField(tour, 'included')} />
      </ScrollContent>
    </Screen>
  );
}
