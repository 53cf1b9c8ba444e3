import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {AppText} from '../Common/AppText';

/** `Rp350,000 per person`, with the amount in bold. */
export function TourPrice({priceIdr}) {
  const {t} = useTranslation();
  return (
    <AppText variant="subheading">
      {formatRupiah(priceIdr)}{' '}
      <AppText variant="caption" color="textSecondary">
        {t('tours.perPerson')}
      </AppText>
    </AppText>
  );
}
