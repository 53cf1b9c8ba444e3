import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {resolveIdempotencyKey} from '../Reducers/checkoutSlice';
import {useCreateBookingMutation} from '../Services/Api/bookingsApi';
import {useAppConfig} from './useAppConfig';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Creates the booking of one checkout. Every attempt sends the same body and Idempotency-Key,
 * until the server reports another price.
 * @param {import('../Services/checkoutDraft').CheckoutDraft} draft
 * @param {(booking: object) => void} onBooked
 */
export function useCheckout(draft, onBooked) {
  const {bookingFeeIdr} = useAppConfig();
  const [createBooking, {error}] = useCreateBookingMutation();
  const dispatch = useDispatch();
  const [price, setPrice] = useState({
    subtotalIdr: draft.subtotalIdr,
    feeIdr: bookingFeeIdr,
  });
  const totalIdr = price.subtotalIdr + price.feeIdr;

  const [submitBooking, isSubmitting] = useExclusiveAction(async () => {
    const input = {...draft.input, expectedTotalIdr: totalIdr};
    const idempotencyKey = dispatch(resolveIdempotencyKey(input));
    const result = await createBooking({idempotencyKey, input});
    if (result.data) {
      onBooked(result.data);
    } else if (result.error.code === 'price_changed') {
      const {params} = result.error;
      setPrice({
        subtotalIdr: params.totalIdr - params.feeIdr,
        feeIdr: params.feeIdr,
      });
    }
  });

  return {price, totalIdr, error, isSubmitting, submitBooking};
}
