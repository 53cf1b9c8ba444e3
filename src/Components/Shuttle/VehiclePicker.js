import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Column} from '../Common/Layout';
import {VehicleCard} from './VehicleCard';

/** The vehicles of a zone. `fares` is empty until a zone is chosen. */
export function VehiclePicker({fares, selectedFare, pax, onChange}) {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading">
        {t('shuttle.vehicle')}
      </AppText>
      {fares.length === 0 ? (
        <Banner
          icon="map-marker-radius-outline"
          message={t('shuttle.chooseZone')}
        />
      ) : (
        <View role="radiogroup" style={styles.cards}>
          {fares.map(fare => (
            <VehicleCard
              key={fare.id}
              fare={fare}
              isSelected={fare === selectedFare}
              isTooSmall={fare.seats < pax}
              onPress={() => onChange(fare.vehicle)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
