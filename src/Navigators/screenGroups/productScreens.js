import {ListingFormScreen} from '../../Screens/Operator/Listings/ListingFormScreen';
import {ListingsScreen} from '../../Screens/Operator/Listings/ListingsScreen';
import {ShuttleScreen} from '../../Screens/Shuttle/ShuttleScreen';
import {TourDetailScreen} from '../../Screens/Tours/TourDetailScreen';
import {TourListScreen} from '../../Screens/Tours/TourListScreen';

export const PRODUCT_SCREENS = {
  TourList: TourListScreen,
  TourDetail: TourDetailScreen,
  Shuttle: ShuttleScreen,
  Listings: ListingsScreen,
  ListingForm: ListingFormScreen,
};
