import {AppText} from './AppText';
import {Column} from './Layout';

/** A small label above a bold value. Other props go to its Column. */
export function LabeledValue({label, value, variant = 'bodyStrong', ...props}) {
  return (
    <Column {...props}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant={variant}>{value}</AppText>
    </Column>
  );
}
