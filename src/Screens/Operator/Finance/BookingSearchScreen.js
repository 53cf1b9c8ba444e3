import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Banner} from '../../../Components/Common/Banner';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {ScreenHeader} from '../../../Components/Common/ScreenHeader';
import {ScrollContent} from '../../../Components/Common/ScrollContent';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {SearchField} from '../../../Components/Forms/SearchField';
import {SearchResultCard} from '../../../Components/Operator/Finance/Bookings/SearchResultCard';
import {useDebouncedValue} from '../../../Hooks/useDebouncedValue';
import {useResource} from '../../../Hooks/useResource';
import {searchBookings} from '../../../Services/Api/operatorBookingsApi';
import {spacing} from '../../../Theme';

const SEARCH_DELAY_MS = 400;
// Both are limits of GET /operator/bookings.
const MIN_QUERY_LENGTH = 3;
const MAX_RESULT_COUNT = 30;

/** Finds any traveller's booking by reference, name or phone number. */
export function BookingSearchScreen({navigation}) {
  const {t} = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim(), SEARCH_DELAY_MS);
  const isSearchable = Array.from(query).length >= MIN_QUERY_LENGTH;
  const resource = useResource(searchBookings, query, {skip: !isSearchable});

  function openBooking(booking) {
    Keyboard.dismiss();
    navigation.navigate('OperatorBooking', {bookingId: booking.id});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('operator.bookingSearch.title')}
          onBack={navigation.goBack}
          overlap={spacing.xl}>
          <SearchField
            autoFocus
            placeholder={t('finance.search.placeholder')}
            value={typedQuery}
            onChange={setTypedQuery}
          />
        </ScreenHeader>
      }>
      {isSearchable ? (
        <ResourceList
          resource={resource}
          keyboardDismissMode="on-drag"
          header={
            resource.data?.items.length === MAX_RESULT_COUNT && (
              <Banner
                message={t('finance.search.truncated', {max: MAX_RESULT_COUNT})}
              />
            )
          }
          renderItem={booking => (
            <SearchResultCard
              booking={booking}
              query={query}
              onPress={() => openBooking(booking)}
            />
          )}
          empty={
            <StateMessage
              illustration="noTrips"
              title={t('finance.search.noMatch.title')}
              message={t('finance.search.noMatch.message')}
            />
          }
        />
      ) : (
        <ScrollContent>
          <StateMessage
            illustration="underReview"
            title={t('finance.search.prompt.title')}
            message={t('finance.search.prompt.message', {
              min: MIN_QUERY_LENGTH,
            })}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
