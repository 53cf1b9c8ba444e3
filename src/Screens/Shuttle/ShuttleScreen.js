import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SectionedCard} from '../../Components/Common/Card';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {StateMessage} from '../../Components/Common/StateMessage';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {FormField} from '../../Components/Forms/FormField';
import {SupportRow} from '../../Components/Sections/CallRow';
import {PortField} from '../../Components/Shuttle/PortField';
import {RideCard} from '../../Components/Shuttle/RideCard';
import {RideSkeleton} from '../../Components/Shuttle/RideSkeleton';
import {ShuttleFooter} from '../../Components/Shuttle/ShuttleFooter';
import {VehiclePicker} from '../../Components/Shuttle/VehiclePicker';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useResource} from '../../Hooks/useResource';
import {useServerNow} from '../../Hooks/useServerNow';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {listShuttleFares} from '../../Services/Api/shuttlesApi';
import {buildShuttleDraft} from '../../Services/checkoutDraft';
import {
  combineDateAndTime,
  formatTime,
  getWibDate,
} from '../../Services/dateTime';
import {
  filterZoneFares,
  findSuitableFare,
  getEarliestPickupTime,
  isPickupTooSoon,
  listZones,
} from '../../Services/shuttles';

const buildDefaultValues = (params, leadTime) => ({
  port: params.port ?? 'island',
  shuttleDirection: params.shuttleDirection ?? 'pickup_from_port',
  zone: '',
  pickupAddress: '',
  pickup: {
    date: getWibDate(params.pickupAt ?? getEarliestPickupTime(leadTime)),
    timeOfDay: params.pickupAt ? formatTime(params.pickupAt) : '',
  },
  pax: params.pax ?? 1,
  vehicle: '',
});

/** A ride to or from a port. Route params: `{port?, shuttleDirection?, pickupAt?, pax?}`. */
export function ShuttleScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const navigateSignedIn = useSignInGate();
  const {shuttleLeadTimeHours} = useAppConfig();
  const leadTime = {now: useServerNow(), leadTimeHours: shuttleLeadTimeHours};
  const fareTable = useResource(listShuttleFares);
  const {control, handleSubmit} = useForm({
    mode: 'onTouched',
    defaultValues: buildDefaultValues(params, leadTime),
  });

  const ride = useWatch({control});
  const fares = fareTable.data?.items ?? [];
  const zones = listZones(fares, ride.port);
  const zoneFares = filterZoneFares(fares, ride);
  const fare = findSuitableFare(zoneFares, ride);

  function openCheckout({shuttleDirection, pickup, pickupAddress, pax}) {
    navigateSignedIn('Checkout', {
      draft: buildShuttleDraft(fare, {
        shuttleDirection,
        pickupAt: combineDateAndTime(pickup.date, pickup.timeOfDay),
        pickupAddress: pickupAddress.trim(),
        pax,
      }),
    });
  }

  return (
    <Screen
      title={t('trip.products.shuttle')}
      subtitle={t('shuttle.subtitle')}
      onBack={navigation.goBack}
      footer={
        zones.length > 0 && (
          <ShuttleFooter
            fare={fare}
            hasZone={zoneFares.length > 0}
            pax={ride.pax}
            isTooSoon={isPickupTooSoon(ride.pickup, leadTime)}
            onContinue={handleSubmit(openCheckout)}
          />
        )
      }>
      <ResourceView
        resource={fareTable}
        skeleton={<RideSkeleton />}
        header={<PortField control={control} />}>
        {() =>
          zones.length > 0 ? (
            <>
              <RideCard
                control={control}
                zones={zones}
                leadTime={leadTime}
                maxPax={Math.max(...fares.map(({seats}) => seats))}
              />
              <FormField
                component={VehiclePicker}
                control={control}
                name="vehicle"
                fares={zoneFares}
                selectedFare={fare}
                pax={ride.pax}
              />
            </>
          ) : (
            <>
              <StateMessage
                illustration="noTrips"
                title={t('shuttle.empty.title', {
                  port: t(`trip.ports.${ride.port}`),
                })}
                message={t('shuttle.empty.message')}
              />
              <SectionedCard>
                <SupportRow />
              </SectionedCard>
            </>
          )
        }
      </ResourceView>
      <DiscardGuard isDirty={ride.pickupAddress !== ''} />
    </Screen>
  );
}
