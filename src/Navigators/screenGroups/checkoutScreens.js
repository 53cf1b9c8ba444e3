import {SavedPassengerFormScreen} from '../../Screens/Account/SavedPassengerFormScreen';
import {SavedPassengersScreen} from '../../Screens/Account/SavedPassengersScreen';
import {BankTransferScreen} from '../../Screens/Checkout/BankTransferScreen';
import {CheckoutScreen} from '../../Screens/Checkout/CheckoutScreen';
import {PassengersScreen} from '../../Screens/Checkout/PassengersScreen';
import {PaymentStatusScreen} from '../../Screens/Checkout/PaymentStatusScreen';

export const CHECKOUT_SCREENS = {
  Passengers: PassengersScreen,
  Checkout: CheckoutScreen,
  BankTransfer: BankTransferScreen,
  PaymentStatus: PaymentStatusScreen,
  SavedPassengers: SavedPassengersScreen,
  SavedPassengerForm: SavedPassengerFormScreen,
};
