import {useTranslation} from 'react-i18next';
import {ListingListSkeleton} from '../../Components/Cards/ListingCard';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {StateMessage} from '../../Components/Common/StateMessage';
import {TourCard} from '../../Components/Tours/TourCard';
import {useResource} from '../../Hooks/useResource';
import {listTours} from '../../Services/Api/toursApi';

/** The tours that are on sale. */
export function TourListScreen({navigation}) {
  const {t} = useTranslation();
  const tours = useResource(listTours);
  return (
    <Screen
      title={t('tours.title')}
      subtitle={t('tours.subtitle')}
      onBack={navigation.goBack}>
      <ResourceList
        resource={tours}
        skeleton={<ListingListSkeleton />}
        renderItem={tour => (
          <TourCard
            tour={tour}
            onPress={() => navigation.navigate('TourDetail', {tour})}
          />
        )}
        empty={
          <StateMessage
            illustration="noTrips"
            title={t('tours.empty.title')}
            message={t('tours.empty.message')}
            actionTitle={t('tours.empty.action')}
            onAction={() => navigation.popTo('Tabs', {screen: 'Explore'})}
          />
        }
      />
    </Screen>
  );
}
