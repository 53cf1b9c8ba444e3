import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Row} from './Layout';

/** A label on the left and its value on the right. `isTotal` makes it the bottom line of a sum. */
export function DetailRow({label, value, isTotal}) {
  return (
    <Row isSpread isWrapping>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'numericValue' : 'body'}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1, flexShrink: 1},
});
