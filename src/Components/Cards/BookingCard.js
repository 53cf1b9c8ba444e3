import {StyleSheet} from 'react-native';
import {formatTripSubtitle, formatTripTitle} from '../../Services/tripText';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {SectionedCard} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Row} from '../Common/Layout';
import {ListRow} from '../Common/ListRow';
import {BookingStatusChip} from './BookingStatusChip';
import {PRODUCT_STYLES} from './productStyles';

/** One booking in a list: its trip, its status and what a press does. `children` are extra rows. */
export function BookingCard({booking, actionTitle, onPress, children}) {
  return (
    <SectionedCard onPress={onPress}>
      <ListRow
        {...PRODUCT_STYLES[booking.type]}
        title={formatTripTitle(booking)}
        subtitle={formatTripSubtitle(booking)}
      />
      {children}
      <Row isSpread isWrapping style={styles.footer}>
        <BookingStatusChip booking={booking} />
        <Row gap="none" style={styles.action}>
          <AppText variant="bodyStrong" color="primary">
            {actionTitle}
          </AppText>
          <Icon name="chevron-right" color="primary" />
        </Row>
      </Row>
    </SectionedCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  action: {marginLeft: 'auto'},
});
