import {useEffect, useState} from 'react';
import {
  useGetPaymentQuery,
  useStartCardPaymentMutation,
} from '../Services/Api/paymentsApi';
import {useDeviceAdapters} from './useDeviceAdapters';
import {useExclusiveAction} from './useExclusiveAction';

const POLL_INTERVAL_MS = 3_000;
const POLL_TIMEOUT_MS = 120_000;
const BROWSER_ERROR = {status: null, code: 'browser_unavailable', params: {}};

/**
 * Opens the hosted card page. After it closes, polls the attempt for up to POLL_TIMEOUT_MS.
 * Each result reaches the screen through the cached booking.
 * @param {string} bookingId
 * @param {object} [cardPayment] The booking's unpaid card attempt.
 */
export function useCardPayment(bookingId, cardPayment) {
  const {inAppBrowser} = useDeviceAdapters();
  const [startCardPayment] = useStartCardPaymentMutation();
  const [error, setError] = useState();
  const [isWithinPollTimeout, setIsWithinPollTimeout] = useState(false);
  const isPolling = isWithinPollTimeout && cardPayment?.status === 'pending';

  const [openCardPage, isOpening] = useExclusiveAction(async () => {
    setError(undefined);
    setIsWithinPollTimeout(false);
    const result = await startCardPayment(bookingId);
    setError(result.error);
    if (result.data) {
      await inAppBrowser.openPaymentPage(result.data.paymentUrl).then(
        () => setIsWithinPollTimeout(true),
        () => setError(BROWSER_ERROR),
      );
    }
  });

  const {refetch} = useGetPaymentQuery(cardPayment?.id, {
    skip: !cardPayment || isOpening,
    pollingInterval: isPolling ? POLL_INTERVAL_MS : 0,
  });

  useEffect(() => {
    if (isWithinPollTimeout) {
      const timer = setTimeout(
        () => setIsWithinPollTimeout(false),
        POLL_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isWithinPollTimeout]);

  function restartPolling() {
    setIsWithinPollTimeout(true);
    refetch();
  }

  return {error, isOpening, isPolling, openCardPage, restartPolling};
}
