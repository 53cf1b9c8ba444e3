import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {formatRupiah} from '../../Services/currency';
import {Button} from '../Common/Button';
import {LabeledValue} from '../Common/LabeledValue';
import {Row} from '../Common/Layout';
import {OfflineReason} from '../Common/OfflineReason';

/** The footer of the step before Checkout: the total with the booking fee, and Continue. */
export function PriceFooter({itemLabel, subtotalIdr, isDisabled, onContinue}) {
  const {t} = useTranslation();
  const {bookingFeeIdr} = useAppConfig();
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineReason />
      <Row gap="lg" isWrapping>
        <LabeledValue
          variant="numericValue"
          label={t('trip.withFee', {item: itemLabel})}
          value={formatRupiah(subtotalIdr + bookingFeeIdr)}
          style={styles.total}
        />
        <Button
          title={t('common.continue')}
          isDisabled={isDisabled || isOffline}
          onPress={onContinue}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: {flexGrow: 1, flexShrink: 1},
  button: {flexGrow: 2},
});
