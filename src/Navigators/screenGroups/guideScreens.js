import {PlaceDetailScreen} from '../../Screens/Explore/PlaceDetailScreen';
import {WeatherScreen} from '../../Screens/Weather/WeatherScreen';

export const GUIDE_SCREENS = {
  Weather: WeatherScreen,
  PlaceDetail: PlaceDetailScreen,
};
