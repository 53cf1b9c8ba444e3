import {buildPayment} from './builders';
import {renderOperatorScreen} from './operatorActions';
import {advanceTime, api} from './renderApp';

const INPUT_LOCK_MS = 600;

/** Serves `reviews` as the queue, in pages of `pageSize`. */
export function stubReviewQueue(reviews, pageSize = 20) {
  api.onGet('/operator/receipts').reply(({params}) => {
    const startIndex = Number(params.cursor);
    const endIndex = startIndex + pageSize;
    return [
      200,
      {
        items: reviews.slice(startIndex, endIndex),
        nextCursor: endIndex < reviews.length ? String(endIndex) : null,
        totalCount: reviews.length,
      },
    ];
  });
}

/** Opens PaymentReview on `reviews`. The server accepts a decision on `payment-1`. */
export async function renderPaymentReview(reviews, {bookingId, pageSize} = {}) {
  stubReviewQueue(reviews, pageSize);
  api.onPost('/payments/payment-1/review').reply(200, buildPayment());
  const adapters = await renderOperatorScreen('PaymentReview', {bookingId});
  await advanceTime(INPUT_LOCK_MS);
  return adapters;
}
