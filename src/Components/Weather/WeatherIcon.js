import {formatTime} from '../../Services/dateTime';
import {Icon} from '../Common/Icon';

// Near the equator, sunrise and sunset move little over the year.
const SUNRISE_TIME = '05:30';
const SUNSET_TIME = '17:45';

const DAY_ICONS = {
  clear: 'weather-sunny',
  partly_cloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  overcast: 'weather-cloudy',
  haze: 'weather-hazy',
  fog: 'weather-fog',
  smoke: 'weather-fog',
  light_rain: 'weather-rainy',
  moderate_rain: 'weather-rainy',
  heavy_rain: 'weather-pouring',
  very_heavy_rain: 'weather-pouring',
  extreme_rain: 'weather-pouring',
  lightning: 'weather-lightning',
  thunderstorm: 'weather-lightning-rainy',
};

const NIGHT_ICONS = {
  ...DAY_ICONS,
  clear: 'weather-night',
  partly_cloudy: 'weather-night-partly-cloudy',
};

const isNight = time =>
  formatTime(time) < SUNRISE_TIME || formatTime(time) >= SUNSET_TIME;

/** The icon of a `weatherCode`, or a question mark. A `time` at night replaces the sun with the moon. */
export function WeatherIcon({weatherCode, time, ...iconProps}) {
  const icons = time && isNight(time) ? NIGHT_ICONS : DAY_ICONS;
  return (
    <Icon
      name={icons[weatherCode] ?? 'cloud-question-outline'}
      {...iconProps}
    />
  );
}
