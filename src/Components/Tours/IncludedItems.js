import {useTranslation} from 'react-i18next';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';
import {TourSection} from './TourSection';

/** What a tour's price covers, as a checklist. Nothing when the list is empty. */
export function IncludedItems({items}) {
  const {t} = useTranslation();
  return (
    items.length > 0 && (
      <TourSection title={t('tours.included')}>
        <Card>
          {items.map((item, index) => (
            <Row key={index}>
              <Icon name="check-circle" color="success" />
              <Column isFlexible>
                <AppText>{item}</AppText>
              </Column>
            </Row>
          ))}
        </Card>
      </TourSection>
    )
  );
}
