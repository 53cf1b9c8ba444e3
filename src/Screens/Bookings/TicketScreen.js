import {useTranslation} from 'react-i18next';
import {Share, StyleSheet, View} from 'react-native';
import {SessionGate} from '../../Components/Bookings/SessionGate';
import {Button} from '../../Components/Common/Button';
import {Card} from '../../Components/Common/Card';
import {IconButton} from '../../Components/Common/IconButton';
import {IconText} from '../../Components/Common/IconText';
import {
  ResourcePlaceholder,
  StaleDataBanner,
} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {TitleBar} from '../../Components/Common/ScreenHeader';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StateMessage} from '../../Components/Common/StateMessage';
import {TicketCard} from '../../Components/Ticket/TicketCard';
import {TicketSkeleton} from '../../Components/Ticket/TicketSkeleton';
import {useMaxBrightness} from '../../Hooks/useMaxBrightness';
import {useTicketBooking} from '../../Hooks/useOwnBookings';
import {getBookingAction} from '../../Services/bookingActions';
import {isPaid} from '../../Services/bookingStatus';
import {formatTicketMessage} from '../../Services/bookingText';
import {colors, spacing} from '../../Theme';

/** A booking's e-ticket at full brightness, from the copy on the phone. Route params: `{bookingId}`. */
export function TicketScreen({navigation, route}) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const resource = useTicketBooking(bookingId);
  const booking = resource.data;
  const hasValidTicket = Boolean(booking) && isPaid(booking);
  useMaxBrightness(hasValidTicket);

  const openScreen = routeName =>
    navigation.navigate(routeName, {bookingId}, {pop: true});

  function renderTicket() {
    if (!booking) {
      return (
        <Card>
          <ResourcePlaceholder
            resource={resource}
            skeleton={<TicketSkeleton />}
          />
        </Card>
      );
    }
    if (!booking.ticket) {
      return (
        <Card>
          <StateMessage
            illustration="noTrips"
            title={t('ticket.notIssuedTitle')}
            message={t('ticket.notIssuedMessage')}
          />
        </Card>
      );
    }
    const {title, routeName} = getBookingAction(booking);
    return (
      <TicketCard
        booking={booking}
        actionTitle={title}
        onAction={() => openScreen(routeName)}
      />
    );
  }

  return (
    <Screen
      backgroundColor="primaryDark"
      header={
        <View style={styles.header}>
          <TitleBar
            title={t('ticket.title')}
            onBack={navigation.goBack}
            actions={
              hasValidTicket && (
                <IconButton
                  icon="share-variant-outline"
                  label={t('ticket.share')}
                  onPress={() =>
                    Share.share({message: formatTicketMessage(booking)})
                  }
                />
              )
            }
          />
        </View>
      }>
      <SessionGate
        resource={resource}
        onSignIn={() => navigation.navigate('SignIn')}>
        <ScrollContent
          onRefresh={resource.refetch}
          refreshControlProps={{tintColor: colors.textOnDark}}>
          {renderTicket()}
          {hasValidTicket && (
            <IconText
              icon="cloud-check-outline"
              color="primaryLight"
              text={t('ticket.saved')}
              style={styles.savedNote}
            />
          )}
          {/* Below the ticket, so that a failed refresh never moves the QR code during a scan. */}
          {booking && <StaleDataBanner resource={resource} />}
          {booking && (
            <Button
              isCompact
              variant="tonal"
              icon="text-box-outline"
              title={t('bookings.detailTitle')}
              onPress={() => openScreen('BookingDetail')}
            />
          )}
        </ScrollContent>
      </SessionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm},
  savedNote: {justifyContent: 'center', paddingVertical: spacing.xs},
});
