/** @typedef {import('./Api/baseApi').Schemas['ReceiptReview']} ReceiptReview */

/**
 * Picks the receipt to show next: the most urgent one that was not skipped, or, when all were,
 * the one that was skipped first.
 * @param {ReceiptReview[]} reviews The loaded pages, most urgent first.
 * @param {object} options
 * @param {string[]} options.skippedIds Least recently skipped first.
 * @param {string} [options.bookingId] Accepts only this booking's receipt.
 * @param {boolean} [options.hasNextPage]
 * @returns {ReceiptReview | undefined} Undefined when the receipt is on a later page or does not exist.
 */
export function findNextReview(reviews, {skippedIds, bookingId, hasNextPage}) {
  if (bookingId) {
    return reviews.find(({booking}) => booking.id === bookingId);
  }
  const unskippedReview = reviews.find(({id}) => !skippedIds.includes(id));
  if (unskippedReview || hasNextPage) {
    return unskippedReview;
  }
  return skippedIds
    .map(skippedId => reviews.find(({id}) => id === skippedId))
    .find(Boolean);
}
