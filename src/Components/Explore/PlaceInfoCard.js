import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDecimal} from '../../Services/currency';
import {calculateDistanceKm, FERRY_PORT} from '../../Services/islandMap';
import {formatPriceHint, hasCoordinates} from '../../Services/places';
import {Card} from '../Common/Card';
import {LabeledValue} from '../Common/LabeledValue';

/** The operator's price hint and the distance to the ferry port. Nothing without either. */
export function PlaceInfoCard({place}) {
  const {t} = useTranslation();
  if (!place.priceHint && !hasCoordinates(place)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {Boolean(place.priceHint) && (
        <LabeledValue
          label={t(`explore.priceLabels.${place.kind}`)}
          value={formatPriceHint(place.priceHint)}
          style={styles.item}
        />
      )}
      {hasCoordinates(place) && (
        <LabeledValue
          label={t('explore.portDistanceLabel')}
          value={t('explore.portDistance', {
            distance: formatDecimal(calculateDistanceKm(place, FERRY_PORT)),
          })}
          style={styles.item}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  item: {flexGrow: 1, flexShrink: 1},
});
