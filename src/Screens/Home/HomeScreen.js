import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {StaleDataBanner} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StatusBarBackdrop} from '../../Components/Common/StatusBarBackdrop';
import {HomeHero} from '../../Components/Home/HomeHero';
import {NextTripSection} from '../../Components/Home/NextTripSection';
import {ProductTiles} from '../../Components/Home/ProductTiles';
import {RecommendedDestinations} from '../../Components/Home/RecommendedDestinations';
import {WeatherStrip} from '../../Components/Home/WeatherStrip';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useBookingList} from '../../Hooks/useOwnBookings';
import {useResource} from '../../Hooks/useResource';
import {useSeaForecast} from '../../Hooks/useSeaForecast';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {selectProfile} from '../../Reducers/sessionSlice';
import {listPlaces} from '../../Services/Api/placesApi';

const PRODUCT_ROUTES = {
  ferry: ['DepartureSearch', {mode: 'ferry'}],
  flight: ['DepartureSearch', {mode: 'flight'}],
  tour: ['TourList'],
  shuttle: ['Shuttle', {}],
};

/** The next trip, today's sea, the four products and destinations. Each section loads on its own. */
export function HomeScreen({navigation}) {
  const insets = useSafeAreaInsets();
  const navigateSignedIn = useSignInGate();
  const isOffline = useIsOffline();
  const profile = useSelector(selectProfile);
  const bookings = useBookingList('upcoming');
  const forecast = useSeaForecast();
  const places = useResource(listPlaces);

  const resources = [bookings, forecast, places];
  const staleResource = resources.find(
    ({data, error}) => data && (isOffline || error),
  );
  const refetchAll = () => Promise.all(resources.map(({refetch}) => refetch()));
  const openProduct = type => navigation.navigate(...PRODUCT_ROUTES[type]);
  const openWeather = () => navigation.navigate('Weather');

  return (
    <Screen header={<StatusBarBackdrop />}>
      <ScrollContent
        onRefresh={refetchAll}
        refreshControlProps={{progressViewOffset: insets.top}}>
        <HomeHero
          now={forecast.now}
          profileName={profile?.name}
          onOpenInbox={() => navigateSignedIn('Inbox')}
        />
        <NextTripSection
          bookings={bookings}
          now={forecast.now}
          onOpenBooking={(routeName, bookingId) =>
            navigation.navigate(routeName, {bookingId})
          }
          onOpenWeather={openWeather}
          onBook={() => openProduct('ferry')}
        />
        {staleResource && (
          <StaleDataBanner resource={{...staleResource, refetch: refetchAll}} />
        )}
        <WeatherStrip forecast={forecast} onPress={openWeather} />
        <ProductTiles onSelect={openProduct} />
        <RecommendedDestinations
          places={places}
          onOpenPlace={place => navigation.navigate('PlaceDetail', {place})}
          onSeeAll={() => navigation.navigate('Explore', {kind: 'destination'})}
        />
      </ScrollContent>
    </Screen>
  );
}
