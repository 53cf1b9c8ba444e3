import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Common/Button';
import {SectionedCard} from '../../Components/Common/Card';
import {ListRow} from '../../Components/Common/ListRow';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {StateMessage} from '../../Components/Common/StateMessage';
import {useResource} from '../../Hooks/useResource';
import {listSavedPassengers} from '../../Services/Api/savedPassengersApi';
import {formatMaskedId} from '../../Services/tripText';

/** The passengers that can fill a booking form with one tap. */
export function SavedPassengersScreen({navigation}) {
  const {t} = useTranslation();
  const savedPassengers = useResource(listSavedPassengers);
  const openForm = passenger =>
    navigation.navigate('SavedPassengerForm', {passenger});
  return (
    <Screen
      title={t('passengers.saved.title')}
      subtitle={t('passengers.saved.subtitle')}
      onBack={navigation.goBack}
      footer={
        savedPassengers.data && (
          <Button
            icon="plus"
            title={t('passengers.saved.add')}
            onPress={() => openForm()}
          />
        )
      }>
      <ResourceList
        resource={savedPassengers}
        renderItem={passenger => (
          <SectionedCard>
            <ListRow
              icon="account-outline"
              title={passenger.fullName}
              subtitle={formatMaskedId(passenger)}
              onPress={() => openForm(passenger)}
            />
          </SectionedCard>
        )}
        empty={
          <StateMessage
            illustration="noTrips"
            title={t('passengers.saved.emptyTitle')}
            message={t('passengers.saved.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
