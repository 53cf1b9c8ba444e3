import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {formatTicketCode} from '../../Services/bookingText';
import {colors} from '../../Theme';
import {AppText} from '../Common/AppText';

// Ten alphanumeric characters fit a version 1 symbol at error correction level Q.
const SYMBOL_MODULE_COUNT = 21;
const MARGIN_MODULE_COUNT = 4;
const MODULE_SIZE = 8;
const IMAGE_SIZE =
  (SYMBOL_MODULE_COUNT + 2 * MARGIN_MODULE_COUNT) * MODULE_SIZE;
// QRCode measures quietZone on a scale where the symbol alone is `size` wide.
const QUIET_ZONE = (IMAGE_SIZE / SYMBOL_MODULE_COUNT) * MARGIN_MODULE_COUNT;

/** A ticket's code as a QR code, and as text for typed entry. */
export function TicketCode({code}) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('ticket.qrCode')}>
        <QRCode
          value={code}
          ecl="Q"
          size={IMAGE_SIZE}
          quietZone={QUIET_ZONE}
          color={colors.qrCode}
          backgroundColor={colors.surface}
        />
      </View>
      <AppText
        selectable
        variant="numericValue"
        maxFontSizeMultiplier={1.3}
        style={styles.code}>
        {formatTicketCode(code)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  code: {letterSpacing: 3},
});
