import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components/Common/Button';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {ScheduleCard} from '../../../Components/Operator/Schedules/ScheduleCard';
import {DateStrip} from '../../../Components/Sections/DateStrip';
import {useResource} from '../../../Hooks/useResource';
import {useServerNow} from '../../../Hooks/useServerNow';
import {listVoyages} from '../../../Services/Api/voyagesApi';
import {getWibDate} from '../../../Services/dateTime';

/** The sailings and flights of one day, in both directions. Route params: `{date?}`. */
export function SchedulesScreen({navigation, route}) {
  const {t} = useTranslation();
  const today = getWibDate(useServerNow());
  const date = route.params?.date ?? today;
  const voyages = useResource(listVoyages, date);
  return (
    <Screen
      title={t('schedules.title')}
      subtitle={t('schedules.subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          title={t('schedules.add')}
          onPress={() => navigation.navigate('NewSchedule', {date})}
        />
      }>
      <ResourceList
        resource={voyages}
        header={
          <DateStrip
            value={date}
            onChange={value => navigation.setParams({date: value})}
          />
        }
        renderItem={voyage => (
          <ScheduleCard
            voyage={voyage}
            onPress={() => navigation.navigate('Voyage', {voyageId: voyage.id})}
          />
        )}
        empty={
          <StateMessage
            illustration="noDepartures"
            title={t('schedules.emptyTitle')}
            message={t('schedules.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
