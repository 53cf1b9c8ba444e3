import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ScrollRow} from '../../Components/Common/Chip';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {CurrentConditions} from '../../Components/Weather/CurrentConditions';
import {
  ForecastDetails,
  ForecastSkeleton,
} from '../../Components/Weather/ForecastDetails';
import {useSeaForecast} from '../../Hooks/useSeaForecast';
import {formatTimestamp} from '../../Services/dateTime';

// BMKG's area codes contain dots, which i18next reads as nesting.
const AREA_NAME_KEYS = {
  crossing: 'weather.areas.crossing',
  'M.21': 'weather.areas.javaSea',
  'P.O.03': 'weather.areas.southBawean',
  'P.O.02': 'weather.areas.northBawean',
  'P.O.06': 'weather.areas.northGresik',
  'P.O.14': 'weather.areas.surabayaChannel',
  'P.O.05': 'weather.areas.lamongan',
};

/** BMKG's forecast for the whole crossing or for one sea area. */
export function WeatherScreen({navigation}) {
  const {t} = useTranslation();
  const [selectedArea, setSelectedArea] = useState('crossing');
  const forecast = useSeaForecast(selectedArea);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('weather.title')}
          subtitle={formatTimestamp(forecast.now)}
          onBack={navigation.goBack}>
          <CurrentConditions
            forecast={forecast}
            areaName={t(AREA_NAME_KEYS[selectedArea])}
          />
        </ScreenHeader>
      }>
      <ResourceView
        resource={forecast}
        skeleton={<ForecastSkeleton />}
        header={
          <ScrollRow role="radiogroup" aria-label={t('weather.areaLabel')}>
            {Object.entries(AREA_NAME_KEYS).map(([area, nameKey]) => (
              <Chip
                key={area}
                label={t(nameKey)}
                isSelected={area === selectedArea}
                onPress={() => setSelectedArea(area)}
              />
            ))}
          </ScrollRow>
        }>
        {() => <ForecastDetails forecast={forecast} />}
      </ResourceView>
    </Screen>
  );
}
