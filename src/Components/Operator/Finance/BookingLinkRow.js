import {StyleSheet} from 'react-native';
import {getTravellerName} from '../../../Services/financeText';
import {joinDetails} from '../../../Services/text';
import {spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Column, Row} from '../../Common/Layout';
import {Touchable} from '../../Common/Touchable';

/** A compact card row that names a booking and its first passenger, and opens it. */
export function BookingLinkRow({booking, subtitle, onPress}) {
  return (
    <Touchable onPress={() => onPress(booking)}>
      <Row style={styles.row}>
        <Column isFlexible>
          <AppText variant="captionStrong">
            {joinDetails(booking.bookingReference, getTravellerName(booking))}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
