import {ShuttleScreen} from '../../Screens/Shuttle/ShuttleScreen';
import {TourDetailScreen} from '../../Screens/Tours/TourDetailScreen';
import {TourListScreen} from '../../Screens/Tours/TourListScreen';

export const PRODUCT_SCREENS = {
  TourList: TourListScreen,
  TourDetail: TourDetailScreen,
  Shuttle: ShuttleScreen,
};
