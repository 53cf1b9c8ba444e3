import {useSeaForecast} from '../../Hooks/useSeaForecast';
import {isBefore} from '../../Services/dateTime';
import {ForecastBanner} from './ForecastBanner';

/**
 * The wave forecast for one crossing, until that crossing ends. With `isWarningOnly` it renders
 * only for caution or danger.
 */
export function WaveWarningBanner({
  startTime,
  endTime,
  isWarningOnly,
  onPress,
}) {
  const forecast = useSeaForecast();
  const range = {startTime, endTime};
  const warningLevel = forecast.summarizeRange(range)?.warningLevel ?? 'none';

  if (
    isBefore(endTime, forecast.now) ||
    (isWarningOnly && warningLevel === 'none')
  ) {
    return null;
  }
  return (
    <ForecastBanner
      forecast={forecast}
      range={range}
      scope="crossing"
      onPress={onPress}
    />
  );
}
