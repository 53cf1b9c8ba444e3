import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useCreateBookingMutation} from '../Services/Api/bookingsApi';
import {useAppConfig} from './useAppConfig';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Creates the booking of one checkout. Every attempt sends the same Idempotency-Key, and the same
 * body until the server reports another price.
 * @param {import('../Services/checkoutDraft').CheckoutDraft} draft
 * @param {(booking: object) => void} onBooked
 */
export function useCheckout(draft, onBooked) {
  const {bookingFeeIdr} = useAppConfig();
  const [createBooking, {error}] = useCreateBookingMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const [price, setPrice] = useState({
    subtotalIdr: draft.subtotalIdr,
    feeIdr: bookingFeeIdr,
  });
  const totalIdr = price.subtotalIdr + price.feeIdr;

  const [submitBooking, isSubmitting] = useExclusiveAction(async () => {
    const result = await createBooking({
      idempotencyKey,
      input: {...draft.input, expectedTotalIdr: totalIdr},
    });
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
