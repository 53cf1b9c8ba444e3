import {getBooking} from '../Services/Api/bookingsApi';
import {getPaymentState} from '../Services/paymentState';
import {useResource} from './useResource';
import {useServerNow} from './useServerNow';

// The fallback for a review or a card result that the event stream did not deliver.
const REFRESH_INTERVAL_MS = 15_000;

/** Returns a booking's Resource and, once it has data, its PaymentState at the current second. */
export function usePaymentState(bookingId) {
  const now = useServerNow(1_000);
  const resource = useResource(getBooking, bookingId, {
    pollingInterval: REFRESH_INTERVAL_MS,
  });
  return {
    resource,
    state: resource.data && getPaymentState(resource.data, now),
  };
}
