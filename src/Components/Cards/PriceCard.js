import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {Card, Divider} from '../Common/Card';
import {DetailRow} from '../Common/DetailRow';

/** The items, fee and total of a booking, or of a checkout draft with its `feeIdr`. */
export function PriceCard({booking: {type, trip, pax, subtotalIdr, feeIdr}}) {
  const {t} = useTranslation();
  const itemLabel =
    type === 'shuttle'
      ? t(`trip.vehicles.${trip.vehicle}`)
      : `${pax} × ${formatRupiah(subtotalIdr / pax)}`;
  return (
    <Card>
      <DetailRow label={itemLabel} value={formatRupiah(subtotalIdr)} />
      <DetailRow label={t('trip.bookingFee')} value={formatRupiah(feeIdr)} />
      <Divider />
      <DetailRow
        isTotal
        label={t('trip.total')}
        value={formatRupiah(subtotalIdr + feeIdr)}
      />
    </Card>
  );
}
