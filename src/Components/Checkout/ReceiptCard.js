import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {colors, radii} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Row} from '../Common/Layout';
import {ImageSourceButtons} from '../Forms/ImageSourceButtons';

/** The sources of a receipt image, or its preview. `onChange` gets a PickedImage, or null. */
export function ReceiptCard({image, isDisabled, onChange}) {
  const {t} = useTranslation();
  if (!image) {
    return (
      <Card style={styles.emptyCard}>
        <Row>
          <IconTile icon="receipt-text-outline" />
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('payment.receipt.hint')}
          </AppText>
        </Row>
        <ImageSourceButtons onPick={onChange} />
      </Card>
    );
  }
  return (
    <Card>
      <Image
        accessible
        aria-label={t('payment.receipt.preview')}
        source={{uri: image.uri}}
        resizeMode="contain"
        style={styles.preview}
      />
      <Row>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('payment.receipt.checkHint')}
        </AppText>
        <Button
          isCompact
          variant="tonal"
          title={t('payment.receipt.change')}
          isDisabled={isDisabled}
          onPress={() => onChange(null)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: {borderStyle: 'dashed', borderColor: colors.inputBorder},
  hint: {flex: 1},
  preview: {
    width: '100%',
    height: 240,
    borderRadius: radii.input,
    backgroundColor: colors.mediaBackground,
  },
});
