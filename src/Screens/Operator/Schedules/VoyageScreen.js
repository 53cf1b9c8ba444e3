import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../Components/Common/ListRow';
import {MenuSection} from '../../../Components/Common/MenuSection';
import {ResourceView} from '../../../Components/Common/ResourceView';
import {Screen} from '../../../Components/Common/Screen';
import {DeleteVoyageDialog} from '../../../Components/Operator/Schedules/DeleteVoyageDialog';
import {ScheduleCard} from '../../../Components/Operator/Schedules/ScheduleCard';
import {useResource} from '../../../Hooks/useResource';
import {useReturnOnSuccess} from '../../../Hooks/useReturnOnSuccess';
import {getVoyage} from '../../../Services/Api/voyagesApi';
import {addDays, getWibDate} from '../../../Services/dateTime';
import {
  formatCheckedInCount,
  formatVoyageSubtitle,
  listVoyageActions,
} from '../../../Services/voyages';

const ACTION_STYLES = {
  edit: {icon: 'pencil-outline'},
  copy: {icon: 'content-copy'},
  delay: {icon: 'clock-alert-outline', tone: 'warning'},
  resume: {icon: 'clock-check-outline', tone: 'success'},
  cancel: {icon: 'close-circle-outline', tone: 'danger'},
  delete: {icon: 'trash-can-outline', tone: 'danger'},
};

/** One voyage, and everything that an operator can do with it. Route params: `{voyageId}`. */
export function VoyageScreen({navigation, route}) {
  const {t} = useTranslation();
  const {voyageId} = route.params;
  const voyageResource = useResource(getVoyage, voyageId);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  useReturnOnSuccess(isDeleted, t('schedules.delete.done'));

  const actionHandlers = {
    edit: voyage => navigation.navigate('EditVoyage', {voyage}),
    copy: voyage =>
      navigation.navigate('NewSchedule', {
        date: addDays(getWibDate(voyage.departAt), 1),
        template: voyage,
      }),
    delay: voyage => navigation.navigate('DelayVoyage', {voyage}),
    resume: voyage => navigation.navigate('ResumeVoyage', {voyage}),
    cancel: voyage => navigation.navigate('CancelVoyage', {voyage}),
    delete: () => setIsDeleting(true),
  };

  return (
    <Screen
      title={t('schedules.voyageTitle')}
      subtitle={
        voyageResource.data && formatVoyageSubtitle(voyageResource.data)
      }
      onBack={navigation.goBack}>
      <ResourceView resource={voyageResource}>
        {voyage => (
          <>
            <ScheduleCard voyage={voyage} />
            {voyage.status !== 'cancelled' && (
              <MenuSection title={t('schedules.sections.passengers')}>
                <ListRow
                  icon="format-list-checks"
                  title={t('manifest.title')}
                  subtitle={formatCheckedInCount(voyage)}
                  onPress={() => navigation.navigate('Manifest', {voyageId})}
                />
                <ListRow
                  icon="qrcode-scan"
                  title={t('operator.checkInPassengers')}
                  onPress={() => navigation.navigate('CheckIn', {voyageId})}
                />
              </MenuSection>
            )}
            <MenuSection title={t('schedules.sections.schedule')}>
              {listVoyageActions(voyage).map(action => (
                <ListRow
                  key={action}
                  {...ACTION_STYLES[action]}
                  title={t(`schedules.${action}.action`)}
                  onPress={() => actionHandlers[action](voyage)}
                />
              ))}
            </MenuSection>
            {isDeleting && !isDeleted && (
              <DeleteVoyageDialog
                voyage={voyage}
                onDeleted={() => setIsDeleted(true)}
                onClose={() => setIsDeleting(false)}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
