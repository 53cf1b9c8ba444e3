import {BookingDetailScreen} from '../../Screens/Bookings/BookingDetailScreen';
import {RebookingScreen} from '../../Screens/Bookings/RebookingScreen';
import {RefundRequestScreen} from '../../Screens/Bookings/RefundRequestScreen';
import {TicketScreen} from '../../Screens/Bookings/TicketScreen';

export const TRIP_SCREENS = {
  BookingDetail: BookingDetailScreen,
  Ticket: TicketScreen,
  Rebooking: RebookingScreen,
  RefundRequest: RefundRequestScreen,
};
