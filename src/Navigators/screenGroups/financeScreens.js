import {BookingSearchScreen} from '../../Screens/Operator/Finance/BookingSearchScreen';
import {OperatorBookingScreen} from '../../Screens/Operator/Finance/OperatorBookingScreen';
import {PaymentReviewScreen} from '../../Screens/Operator/Finance/PaymentReviewScreen';
import {RefundsScreen} from '../../Screens/Operator/Finance/RefundsScreen';
import {SalesReportScreen} from '../../Screens/Operator/Finance/SalesReportScreen';

export const FINANCE_SCREENS = {
  PaymentReview: PaymentReviewScreen,
  BookingSearch: BookingSearchScreen,
  OperatorBooking: OperatorBookingScreen,
  Refunds: RefundsScreen,
  SalesReport: SalesReportScreen,
};
