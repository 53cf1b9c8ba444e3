import {DeleteAccountScreen} from '../Screens/Account/DeleteAccountScreen';
import {EditProfileScreen} from '../Screens/Account/EditProfileScreen';
import {InboxScreen} from '../Screens/Account/InboxScreen';
import {SavedPassengerFormScreen} from '../Screens/Account/SavedPassengerFormScreen';
import {SavedPassengersScreen} from '../Screens/Account/SavedPassengersScreen';
import {SignInScreen} from '../Screens/Auth/SignInScreen';
import {BookingDetailScreen} from '../Screens/Bookings/BookingDetailScreen';
import {RebookingScreen} from '../Screens/Bookings/RebookingScreen';
import {RefundRequestScreen} from '../Screens/Bookings/RefundRequestScreen';
import {TicketScreen} from '../Screens/Bookings/TicketScreen';
import {BankTransferScreen} from '../Screens/Checkout/BankTransferScreen';
import {CheckoutScreen} from '../Screens/Checkout/CheckoutScreen';
import {PassengersScreen} from '../Screens/Checkout/PassengersScreen';
import {PaymentStatusScreen} from '../Screens/Checkout/PaymentStatusScreen';
import {PlaceDetailScreen} from '../Screens/Explore/PlaceDetailScreen';
import {DepartureSearchScreen} from '../Screens/Search/DepartureSearchScreen';
import {ShuttleScreen} from '../Screens/Shuttle/ShuttleScreen';
import {TourDetailScreen} from '../Screens/Tours/TourDetailScreen';
import {TourListScreen} from '../Screens/Tours/TourListScreen';
import {WeatherScreen} from '../Screens/Weather/WeatherScreen';

/** The traveller's screens above the tabs, by route name. */
export const TRAVELLER_SCREENS = {
  BankTransfer: BankTransferScreen,
  BookingDetail: BookingDetailScreen,
  Checkout: CheckoutScreen,
  DeleteAccount: DeleteAccountScreen,
  DepartureSearch: DepartureSearchScreen,
  EditProfile: EditProfileScreen,
  Inbox: InboxScreen,
  Passengers: PassengersScreen,
  PaymentStatus: PaymentStatusScreen,
  PlaceDetail: PlaceDetailScreen,
  Rebooking: RebookingScreen,
  RefundRequest: RefundRequestScreen,
  SavedPassengerForm: SavedPassengerFormScreen,
  SavedPassengers: SavedPassengersScreen,
  Shuttle: ShuttleScreen,
  SignIn: SignInScreen,
  Ticket: TicketScreen,
  TourDetail: TourDetailScreen,
  TourList: TourListScreen,
  Weather: WeatherScreen,
};
