import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BookingCard} from '../../Components/Cards/BookingCard';
import {Banner} from '../../Components/Common/Banner';
import {Button} from '../../Components/Common/Button';
import {SectionedCard} from '../../Components/Common/Card';
import {ConfirmDialog} from '../../Components/Common/ConfirmDialog';
import {ListRow} from '../../Components/Common/ListRow';
import {OfflineReason} from '../../Components/Common/OfflineReason';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {CardListSkeleton} from '../../Components/Common/Skeleton';
import {useToast} from '../../Components/Common/Toast';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {usePagedResource} from '../../Hooks/useResource';
import {listUpcomingBookings} from '../../Services/Api/bookingsApi';
import {useRequestDeletionMutation} from '../../Services/Api/profileApi';
import {eraseLocalAccount} from '../../Services/session';

const findUnclaimedRefund = booking =>
  booking.refunds.find(({status}) => status === 'unclaimed');

function BookingGroup({bookings, banner, actionTitle, onPress}) {
  return (
    bookings.length > 0 && (
      <>
        {banner}
        {bookings.map(booking => (
          <BookingCard
            key={booking.id}
            booking={booking}
            actionTitle={actionTitle}
            onPress={() => onPress(booking)}
          />
        ))}
      </>
    )
  );
}

/** Says what deletion erases and keeps, lists open refunds and trips, and then requests it. */
export function DeleteAccountScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const upcoming = usePagedResource(listUpcomingBookings);
  const [requestDeletion, {isLoading, error}] = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    const result = await requestDeletion();
    if (!result.error) {
      setIsConfirming(false);
      navigation.popTo('Tabs');
      dispatch(eraseLocalAccount());
      showToast(t('account.deletion.done'));
    }
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <OfflineReason />
          <Button
            variant="danger"
            title={t('account.deletion.action')}
            isDisabled={isOffline || !upcoming.data}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <ResourceView
        resource={upcoming}
        skeleton={<CardListSkeleton count={2} />}>
        {({items}) => (
          <>
            <BookingGroup
              bookings={items.filter(findUnclaimedRefund)}
              banner={
                <Banner
                  tone="warning"
                  icon="cash-refund"
                  title={t('account.deletion.refundsTitle')}
                  message={t('account.deletion.refundsMessage')}
                />
              }
              actionTitle={t('account.deletion.claimRefund')}
              onPress={booking =>
                navigation.navigate('RefundRequest', {
                  refund: findUnclaimedRefund(booking),
                })
              }
            />
            <BookingGroup
              bookings={items.filter(booking => !findUnclaimedRefund(booking))}
              banner={
                <Banner
                  icon="ticket-confirmation-outline"
                  title={t('account.deletion.tripsTitle')}
                  message={t('account.deletion.tripsMessage')}
                />
              }
              actionTitle={t('account.deletion.openBooking')}
              onPress={({id}) =>
                navigation.navigate('BookingDetail', {bookingId: id})
              }
            />
            <SectionedCard>
              <ListRow
                icon="account-off-outline"
                tone="danger"
                title={t('account.deletion.nowTitle')}
                subtitle={t('account.deletion.nowMessage')}
              />
              <ListRow
                icon="eraser"
                tone="danger"
                title={t('account.deletion.erasedTitle')}
                subtitle={t('account.deletion.erasedMessage')}
              />
              <ListRow
                icon="archive-outline"
                title={t('account.deletion.keptTitle')}
                subtitle={t('account.deletion.keptMessage')}
              />
            </SectionedCard>
          </>
        )}
      </ResourceView>
      {isConfirming && (
        <ConfirmDialog
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmTitle={t('account.deletion.confirm')}
          isLoading={isLoading}
          error={error}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
