import {findNextReview} from '../../src/Services/reviewQueue';
import {buildReview} from '../support/financeBuilders';

describe('findNextReview', () => {
  it.each([
    [{skippedIds: []}, 'payment-1'],
    [{skippedIds: ['payment-1']}, 'payment-2'],
    [{skippedIds: ['payment-9', 'payment-2', 'payment-1']}, 'payment-2'],
    [{skippedIds: ['payment-1', 'payment-2'], hasNextPage: true}, undefined],
    [{skippedIds: [], bookingId: 'booking-2'}, 'payment-2'],
    [{skippedIds: [], bookingId: 'booking-9'}, undefined],
  ])('with %j returns %s', (options, expectedId) => {
    const review = findNextReview([buildReview(1), buildReview(2)], options);

    expect(review?.id).toBe(expectedId);
  });
});
