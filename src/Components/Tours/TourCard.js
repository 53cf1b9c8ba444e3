import {useTranslation} from 'react-i18next';
import {getLocalizedField} from '../../Localization/i18n';
import {ListingCard} from '../Cards/ListingCard';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';
import {TourPrice} from './TourPrice';

/** A tour in a list, with its duration and price. */
export function TourCard({tour, onPress}) {
  const {t} = useTranslation();
  return (
    <ListingCard
      thumbnailUrl={tour.thumbnails[0]}
      title={getLocalizedField(tour, 'title')}
      detailIcon="clock-outline"
      detail={t('tours.duration', {count: tour.durationHours})}
      description={getLocalizedField(tour, 'desc')}
      footer={
        <Row>
          <Column isFlexible>
            <TourPrice priceIdr={tour.priceIdr} />
          </Column>
          <Icon name="chevron-right" size={22} color="primary" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
