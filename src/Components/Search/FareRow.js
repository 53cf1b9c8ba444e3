import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {formatRupiah} from '../../Services/currency';
import {formatTime} from '../../Services/dateTime';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Column, Row} from '../Common/Layout';

const LOW_SEAT_COUNT = 10;

function formatSeatsLeft(t, seatsLeft) {
  if (seatsLeft === 0) {
    return t('search.soldOut');
  }
  return t(
    seatsLeft < LOW_SEAT_COUNT ? 'search.fewSeatsLeft' : 'trip.seatsLeft',
    {count: seatsLeft},
  );
}

/** One class of a voyage: its seats, its fare and Book. */
export function FareRow({departure, onBook}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowLayout();
  const {seatsLeft, fareIdr, departAt} = departure;
  const className = t(`trip.classes.${departure.class}`);
  return (
    <Row style={styles.row}>
      <Row
        gap="sm"
        isSpread
        isWrapping
        style={[styles.details, isNarrow && styles.stackedDetails]}>
        <Column>
          <AppText variant="bodyStrong">{className}</AppText>
          <AppText
            variant="caption"
            color={seatsLeft < LOW_SEAT_COUNT ? 'danger' : 'textSecondary'}>
            {formatSeatsLeft(t, seatsLeft)}
          </AppText>
        </Column>
        <AppText
          variant="subheading"
          color={seatsLeft === 0 ? 'textSecondary' : 'text'}>
          {formatRupiah(fareIdr)}
        </AppText>
      </Row>
      <Button
        isCompact
        title={t('common.book')}
        aria-label={`${t('common.book')} ${className} ${formatTime(departAt)}`}
        isDisabled={isOffline || seatsLeft === 0}
        onPress={() => onBook(departure)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  details: {flex: 1, rowGap: 0},
  stackedDetails: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
  },
});
