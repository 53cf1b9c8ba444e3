import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components/Common/Banner';
import {ListRow} from '../../Components/Common/ListRow';
import {MenuSection} from '../../Components/Common/MenuSection';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {NextVoyageCard} from '../../Components/Operator/Home/NextVoyageCard';
import {QueueSection} from '../../Components/Operator/Home/QueueSection';
import {VoyageRow} from '../../Components/Operator/Home/VoyageRow';
import {useResource} from '../../Hooks/useResource';
import {useServerNow} from '../../Hooks/useServerNow';
import {getOperatorSummary} from '../../Services/Api/operatorApi';
import {BOARDING_REFRESH_INTERVAL_MS} from '../../Services/checkIn';
import {formatRupiah} from '../../Services/currency';
import {formatInWib} from '../../Services/dateTime';
import {joinDetails} from '../../Services/text';
import {findNextVoyage} from '../../Services/voyages';

/** The operator's day: the next voyage, what waits, and the way to every other operator screen. */
export function OperatorHomeScreen({navigation}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const summaryResource = useResource(getOperatorSummary, undefined, {
    pollingInterval: BOARDING_REFRESH_INTERVAL_MS,
  });
  const voyages = summaryResource.data?.voyages ?? [];
  const nextVoyage = findNextVoyage(voyages);
  const openVoyageScreen = (name, voyage) =>
    navigation.navigate(name, {voyageId: voyage.id});

  return (
    <Screen
      title={t('operator.title')}
      subtitle={joinDetails(formatInWib(now, 'dddd D MMMM'), t('common.wib'))}
      onBack={navigation.goBack}>
      <ResourceView resource={summaryResource}>
        {summary => (
          <>
            {nextVoyage ? (
              <NextVoyageCard
                voyage={nextVoyage}
                onOpen={() => openVoyageScreen('Voyage', nextVoyage)}
                onOpenManifest={() => openVoyageScreen('Manifest', nextVoyage)}
                onCheckIn={() => openVoyageScreen('CheckIn', nextVoyage)}
              />
            ) : (
              <Banner
                icon="ferry"
                title={t(
                  voyages.length > 0
                    ? 'operator.noMoreVoyages'
                    : 'operator.noVoyages',
                )}
                message={t('operator.noVoyagesHint')}
                onPress={() => navigation.navigate('Schedules')}
              />
            )}
            <QueueSection
              summary={summary}
              onOpenReview={() => navigation.navigate('PaymentReview')}
              onOpenRefunds={() => navigation.navigate('Refunds')}
            />
            <MenuSection title={t('common.today')}>
              {voyages
                .filter(voyage => voyage !== nextVoyage)
                .map(voyage => (
                  <VoyageRow
                    key={voyage.id}
                    voyage={voyage}
                    onPress={() => openVoyageScreen('Voyage', voyage)}
                  />
                ))}
              <ListRow
                icon="qrcode-scan"
                title={t('operator.scanAny.title')}
                subtitle={t('operator.scanAny.subtitle')}
                onPress={() => navigation.navigate('CheckIn')}
              />
              <ListRow
                icon="van-passenger"
                title={t('operator.pickups.title')}
                subtitle={t('operator.pickups.count', {
                  count: summary.pickupCount,
                })}
                onPress={() => navigation.navigate('Pickups')}
              />
            </MenuSection>
            <MenuSection title={t('operator.sections.manage')}>
              <ListRow
                icon="magnify"
                title={t('operator.bookingSearch.title')}
                subtitle={t('operator.bookingSearch.subtitle')}
                onPress={() => navigation.navigate('BookingSearch')}
              />
              <ListRow
                icon="calendar-clock-outline"
                title={t('schedules.title')}
                subtitle={t('schedules.subtitle')}
                onPress={() => navigation.navigate('Schedules')}
              />
              <ListRow
                icon="image-text"
                title={t('operator.listings.title')}
                subtitle={t('operator.listings.subtitle')}
                onPress={() => navigation.navigate('Listings')}
              />
              <ListRow
                icon="chart-bar"
                title={t('operator.sales.title')}
                subtitle={t('operator.sales.subtitle', {
                  amount: formatRupiah(summary.receivedTodayIdr),
                })}
                onPress={() => navigation.navigate('SalesReport')}
              />
            </MenuSection>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
