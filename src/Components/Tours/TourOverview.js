import {useTranslation} from 'react-i18next';
import {getLocalizedField} from '../../Localization/i18n';
import {AppText} from '../Common/AppText';
import {IconText} from '../Common/IconText';
import {Column, Row} from '../Common/Layout';
import {TourPrice} from './TourPrice';

/** A tour's title, duration, group size, description and price. */
export function TourOverview({tour}) {
  const {t} = useTranslation();
  const description = getLocalizedField(tour, 'desc');
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {getLocalizedField(tour, 'title')}
      </AppText>
      <Row gap="lg" isWrapping>
        <IconText
          icon="clock-outline"
          text={t('tours.duration', {count: tour.durationHours})}
        />
        <IconText
          icon="account-group-outline"
          text={t('tours.groupSize', {count: tour.maxParticipants})}
        />
      </Row>
      {Boolean(description) && <AppText>{description}</AppText>}
      <TourPrice priceIdr={tour.priceIdr} />
    </Column>
  );
}
