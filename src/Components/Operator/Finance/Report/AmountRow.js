import {StyleSheet} from 'react-native';
import {formatRupiah} from '../../../../Services/currency';
import {spacing} from '../../../../Theme';
import {AppText} from '../../../Common/AppText';
import {IconTile} from '../../../Common/IconTile';
import {Column, Row} from '../../../Common/Layout';
import {ProgressBar} from '../../../Common/ProgressBar';

/** One figure of a report. With `totalIdr`, a bar shows its share. */
export function AmountRow({icon, tone, label, amountIdr, totalIdr}) {
  const amountText = formatRupiah(amountIdr);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${amountText}`}
      style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        <Row isSpread isWrapping gap="xs">
          <AppText>{label}</AppText>
          <AppText variant="bodyStrong">{amountText}</AppText>
        </Row>
        {totalIdr > 0 && (
          <ProgressBar label={label} fraction={amountIdr / totalIdr} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
