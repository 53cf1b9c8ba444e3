import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PRODUCT_STYLES} from '../Cards/productStyles';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Row} from '../Common/Layout';

/** One tile for each booking type. `onSelect` gets the type. */
export function ProductTiles({onSelect}) {
  const {t} = useTranslation();
  return (
    <Row gap="sm" style={styles.row}>
      {Object.entries(PRODUCT_STYLES).map(([type, productStyle]) => (
        <Card key={type} onPress={() => onSelect(type)} style={styles.tile}>
          <IconTile {...productStyle} size={46} />
          <AppText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={1.15}>
            {t(`trip.products.${type}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
});
