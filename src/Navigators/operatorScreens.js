import {CheckInScreen} from '../Screens/Operator/Boarding/CheckInScreen';
import {ManifestScreen} from '../Screens/Operator/Boarding/ManifestScreen';
import {PickupsScreen} from '../Screens/Operator/Boarding/PickupsScreen';
import {BookingSearchScreen} from '../Screens/Operator/Finance/BookingSearchScreen';
import {OperatorBookingScreen} from '../Screens/Operator/Finance/OperatorBookingScreen';
import {PaymentReviewScreen} from '../Screens/Operator/Finance/PaymentReviewScreen';
import {RefundsScreen} from '../Screens/Operator/Finance/RefundsScreen';
import {SalesReportScreen} from '../Screens/Operator/Finance/SalesReportScreen';
import {ListingFormScreen} from '../Screens/Operator/Listings/ListingFormScreen';
import {ListingsScreen} from '../Screens/Operator/Listings/ListingsScreen';
import {OperatorHomeScreen} from '../Screens/Operator/OperatorHomeScreen';
import {CancelVoyageScreen} from '../Screens/Operator/Schedules/CancelVoyageScreen';
import {DelayVoyageScreen} from '../Screens/Operator/Schedules/DelayVoyageScreen';
import {EditVoyageScreen} from '../Screens/Operator/Schedules/EditVoyageScreen';
import {NewScheduleScreen} from '../Screens/Operator/Schedules/NewScheduleScreen';
import {ResumeVoyageScreen} from '../Screens/Operator/Schedules/ResumeVoyageScreen';
import {SchedulesScreen} from '../Screens/Operator/Schedules/SchedulesScreen';
import {VoyageScreen} from '../Screens/Operator/Schedules/VoyageScreen';

/** The operator area's screens, by route name. */
export const OPERATOR_SCREENS = {
  BookingSearch: BookingSearchScreen,
  CancelVoyage: CancelVoyageScreen,
  CheckIn: CheckInScreen,
  DelayVoyage: DelayVoyageScreen,
  EditVoyage: EditVoyageScreen,
  ListingForm: ListingFormScreen,
  Listings: ListingsScreen,
  Manifest: ManifestScreen,
  NewSchedule: NewScheduleScreen,
  OperatorBooking: OperatorBookingScreen,
  OperatorHome: OperatorHomeScreen,
  PaymentReview: PaymentReviewScreen,
  Pickups: PickupsScreen,
  Refunds: RefundsScreen,
  ResumeVoyage: ResumeVoyageScreen,
  SalesReport: SalesReportScreen,
  Schedules: SchedulesScreen,
  Voyage: VoyageScreen,
};
