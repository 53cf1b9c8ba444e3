import {
  isConfirmable,
  predictTransferEffect,
} from '../../src/Services/transferEffect';
import {buildBooking} from '../support/builders';

const NOW = '2027-01-10T03:00:00.000Z';

describe('predictTransferEffect', () => {
  it.each([
    ['awaiting_payment', 305_000, 'confirmation', 0],
    ['under_review', 350_000, 'confirmation', 45_000],
    ['expired', 305_000, 'reinstatement', 0],
    ['expired', 304_999, 'underpayment', 304_999],
    ['confirmed', 305_000, 'refund', 305_000],
    ['cancelled', 350_000, 'refund', 350_000],
  ])(
    'status=%s with receivedIdr=%i gives %s and refundIdr=%i',
    (status, receivedIdr, effect, refundIdr) => {
      const booking = buildBooking({status, totalIdr: 305_000});

      expect(predictTransferEffect(booking, receivedIdr, NOW)).toEqual({
        effect,
        refundIdr,
      });
    },
  );
});

describe('isConfirmable', () => {
  it.each([
    [{type: 'ferry'}, false],
    [{type: 'ferry', trip: {isDepartureTimeUnknown: true}}, true],
    [{type: 'tour', serviceDate: '2027-01-10'}, true],
    [{type: 'tour', serviceDate: '2027-01-09'}, false],
  ])('at startAt, for %j, is %s', (overrides, expected) => {
    const booking = buildBooking({
      status: 'under_review',
      startAt: NOW,
      ...overrides,
    });

    expect(isConfirmable(booking, NOW)).toBe(expected);
  });

  it('is false for an expired booking on a cancelled voyage', () => {
    const booking = buildBooking({
      status: 'expired',
      trip: {status: 'cancelled'},
    });

    expect(isConfirmable(booking, NOW)).toBe(false);
  });
});
