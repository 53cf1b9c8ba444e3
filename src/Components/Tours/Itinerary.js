import {useTranslation} from 'react-i18next';
import {parseItineraryStop} from '../../Services/itinerary';
import {Card} from '../Common/Card';
import {Timeline} from '../Sections/Timeline';
import {TourSection} from './TourSection';

/** A tour's stops as a timeline. Nothing when it has none. */
export function Itinerary({lines}) {
  const {t} = useTranslation();
  const steps = lines.map(parseItineraryStop).map((stop, index) => ({
    icon: index === lines.length - 1 ? 'flag-checkered' : 'map-marker',
    tone: 'primary',
    title: stop.activity,
    details: [stop.time && `${stop.time} ${t('common.wib')}`],
  }));
  return (
    steps.length > 0 && (
      <TourSection title={t('tours.itinerary')}>
        <Card>
          <Timeline steps={steps} />
        </Card>
      </TourSection>
    )
  );
}
