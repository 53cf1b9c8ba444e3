import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {Column, Row} from '../Common/Layout';

/** A labelled count with minus and plus buttons. */
export function Stepper({label, hint, value, min = 1, max, onChange}) {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
      <IconButton
        variant="tonal"
        icon="minus"
        label={t('pickers.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="numericValue"
        align="center"
        style={styles.value}>
        {value}
      </AppText>
      <IconButton
        variant="tonal"
        icon="plus"
        label={t('pickers.increase', {label})}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: 32},
});
