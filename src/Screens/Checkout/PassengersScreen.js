import {useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {PassengerForm} from '../../Components/Passengers/PassengerForm';
import {PassengerSummary} from '../../Components/Passengers/PassengerSummary';
import {PriceFooter} from '../../Components/Sections/PriceFooter';
import {usePassengerEntries} from '../../Hooks/usePassengerEntries';
import {useResource} from '../../Hooks/useResource';
import {selectProfile} from '../../Reducers/sessionSlice';
import {listSavedPassengers} from '../../Services/Api/savedPassengersApi';
import {buildDepartureDraft} from '../../Services/checkoutDraft';
import {formatTimestamp} from '../../Services/dateTime';
import {
  excludePassengers,
  parsePassengerValues,
} from '../../Services/passengerForm';
import {joinDetails} from '../../Services/text';
import {formatRoute} from '../../Services/tripText';

// Leaves the previous passenger's summary visible above the open form.
const SCROLL_MARGIN = 86;

const parseEntries = entries =>
  entries.map(({values}) => parsePassengerValues(values));

// Reading `isDirty` in the screen would re-render every passenger on the first keystroke.
function PassengersDiscardGuard({control, entries}) {
  const {isDirty} = useFormState({control});
  const hasStoredText = entries.some(
    ({values}) => values.fullName !== '' || values.idNumber !== '',
  );
  return <DiscardGuard isDirty={isDirty || hasStoredText} />;
}

/**
 * The passengers of a ferry or flight, with one form open at a time.
 * Route params: `{departure, pax, passengers?}`; `passengers` were typed for another departure.
 */
export function PassengersScreen({navigation, route}) {
  const {t} = useTranslation();
  const {departure, pax, passengers = []} = route.params;
  const profile = useSelector(selectProfile);
  const savedPassengers = useResource(listSavedPassengers).data?.items ?? [];
  const {form, entries, openIndex, openEntry, submitEntry} =
    usePassengerEntries({
      pax,
      passengers,
      contactPhone: profile?.phone,
      onComplete: openCheckout,
    });
  const scrollView = useRef(null);
  const scrolledIndex = useRef(0);

  const otherPassengers = parseEntries(
    entries.filter(({isComplete}, index) => isComplete && index !== openIndex),
  );
  const knownPassengers = [
    ...passengers,
    ...excludePassengers(savedPassengers, passengers),
  ];
  const isLastForm = otherPassengers.length === pax - 1;

  function openCheckout(completeEntries) {
    const entriesToSave = completeEntries.filter(
      ({values}) => values.shouldSave,
    );
    navigation.navigate('Checkout', {
      draft: buildDepartureDraft(departure, {
        passengers: parseEntries(completeEntries),
      }),
      passengersToSave: excludePassengers(
        parseEntries(entriesToSave),
        savedPassengers,
      ),
    });
  }

  function scrollToOpenedForm({nativeEvent: {layout}}) {
    if (scrolledIndex.current !== openIndex) {
      scrolledIndex.current = openIndex;
      scrollView.current.scrollTo({
        y: Math.max(0, layout.y - SCROLL_MARGIN),
        animated: false,
      });
    }
  }

  return (
    <Screen
      title={t('passengers.title')}
      subtitle={joinDetails(
        formatRoute(departure),
        formatTimestamp(departure.departAt),
      )}
      onBack={navigation.goBack}
      footer={
        <PriceFooter
          itemLabel={`${pax} × ${t(`trip.classes.${departure.class}`)}`}
          subtotalIdr={departure.fareIdr * pax}
          onContinue={submitEntry}
        />
      }>
      <ScrollContent ref={scrollView}>
        {entries.map((entry, index) =>
          index === openIndex ? (
            <PassengerForm
              key={index}
              form={form}
              index={index}
              suggestions={excludePassengers(knownPassengers, otherPassengers)}
              savedPassengers={savedPassengers}
              otherPassengers={otherPassengers}
              onNext={isLastForm ? undefined : submitEntry}
              onLayout={scrollToOpenedForm}
            />
          ) : (
            <PassengerSummary
              key={index}
              entry={entry}
              index={index}
              onPress={() => openEntry(index)}
            />
          ),
        )}
      </ScrollContent>
      <PassengersDiscardGuard control={form.control} entries={entries} />
    </Screen>
  );
}
