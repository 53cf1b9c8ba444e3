import {useResource} from '../../Hooks/useResource';
import {getLocalizedField} from '../../Localization/i18n';
import {listTours} from '../../Services/Api/toursApi';
import {Itinerary} from '../Tours/Itinerary';

/** A booked tour's stops, which give its meeting time and point. Nothing for a hidden tour. */
export function BookedTourItinerary({tourId}) {
  const tour = useResource(listTours).data?.items.find(({id}) => id === tourId);
  return tour && <Itinerary lines={getLocalizedField(tour, 'itinerary')} />;
}
