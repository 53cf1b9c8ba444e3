import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {formatTripSubtitle, formatTripTitle} from '../../Services/tripText';
import {PRODUCT_STYLES} from '../Cards/productStyles';
import {CardSection, SectionedCard} from '../Common/Card';
import {DetailRow} from '../Common/DetailRow';
import {ListRow} from '../Common/ListRow';

/** What a payment is for: the booking's trip, which can be pressed, and its total. */
export function PaymentSummaryCard({booking, onPress}) {
  const {t} = useTranslation();
  return (
    <SectionedCard>
      <ListRow
        {...PRODUCT_STYLES[booking.type]}
        title={formatTripTitle(booking)}
        subtitle={formatTripSubtitle(booking)}
        onPress={onPress}
      />
      <CardSection>
        <DetailRow
          isTotal
          label={t('trip.total')}
          value={formatRupiah(booking.totalIdr)}
        />
      </CardSection>
    </SectionedCard>
  );
}
