import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {getBookings} from '../../src/modules/bookings/bookingService.js';
import {
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {findInvariantViolations} from '../support/invariants.js';
import {clearStoredData, testContext} from '../support/testContext.js';
import {setUpTestServer, TEST_START_TIME} from '../support/testServer.js';
import {pickItem, SEQUENCE_ACTIONS} from './sequenceActions.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 10);
const TIMEOUT_PER_RUN_MS = 20_000;

const EXPECTED_STATES = {
  bookingChanges: [
    'awaiting_payment > under_review: receipt_uploaded',
    'awaiting_payment > confirmed: payment_received',
    'awaiting_payment > expired: payment_deadline',
    'awaiting_payment > cancelled: traveller_cancelled',
    'under_review > confirmed: payment_received',
    'under_review > cancelled: receipt_rejected',
    'confirmed > used: checked_in',
    'confirmed > cancelled: voyage_cancelled',
    'confirmed > cancelled: operator_cancelled',
    'confirmed > cancelled: payment_reversed',
    'used > cancelled: voyage_cancelled',
    'expired > confirmed: payment_received',
    'cancelled > confirmed: rebooked',
  ],
  refundStatuses: ['unclaimed', 'requested', 'completed', 'voided'],
  refundReasons: [
    'voyage_cancelled',
    'booking_cancelled',
    'duplicate_payment',
    'late_payment',
    'receipt_rejected',
    'underpayment',
    'overpayment',
  ],
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(SEQUENCE_ACTIONS).map(([actionName, {weight}]) => ({
      arbitrary: fc.constant(actionName),
      weight,
    })),
  ),
  targetIndex: fc.nat(59),
  variant: fc.nat(59),
});

// The voyages sail this evening, so that tickets can be both sold and checked in.
async function createInitialState() {
  await clearStoredData();
  testContext.clock.setTime(TEST_START_TIME);
  const departures = await Promise.all(
    [4, 6, 8].map(capacity =>
      insertDeparture({capacity, departAt: '2027-01-10T21:00:00+07:00'}),
    ),
  );
  return {
    traveller: await insertTraveller(),
    operator: await insertOperator(),
    departures,
    products: [
      ...departures.map(departure => ({departure})),
      {tour: await insertTour({maxParticipants: 4})},
      {shuttleFare: await insertShuttleFare()},
    ],
    bookings: [],
  };
}

// Returns the bookings after the last step.
async function runSequence(steps) {
  const state = await createInitialState();
  for (const {actionName, targetIndex, variant} of steps) {
    const action = SEQUENCE_ACTIONS[actionName];
    const target = pickItem(action.listTargets(state), targetIndex);
    if (target) {
      const response = await action.run(state, target, variant);
      expect(response?.serverError, response?.text).toBeFalsy();
      expect(await findInvariantViolations(testContext.db)).toEqual([]);
      const bookingIds = state.bookings.map(({id}) => id);
      if (actionName === 'createBooking' && response.ok) {
        bookingIds.push(response.body.id);
      }
      state.bookings = await getBookings(testContext, bookingIds);
    }
  }
  return state.bookings;
}

const listStatusChanges = ({statusHistory}) =>
  statusHistory
    .slice(1)
    .map(
      ({status, reason}, index) =>
        `${statusHistory[index].status} > ${status}: ${reason}`,
    );

function listUnreachedStates(bookings) {
  const refunds = bookings.flatMap(booking => booking.refunds);
  const reachedStates = new Set([
    ...bookings.flatMap(listStatusChanges),
    ...refunds.flatMap(({status, reason}) => [status, reason]),
  ]);
  return Object.values(EXPECTED_STATES)
    .flat()
    .filter(state => !reachedStates.has(state));
}

setUpTestServer();

describe('random sequences that reach every state', () => {
  it(
    'keep the seat and money invariants after each step',
    {timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS},
    async () => {
      const finalBookings = [];

      await fc.assert(
        fc.asyncProperty(
          fc.array(stepArbitrary, {maxLength: 160, size: 'max'}),
          async steps => {
            finalBookings.push(...(await runSequence(steps)));
          },
        ),
        {seed: SEED, numRuns: RUN_COUNT, unbiased: true},
      );

      expect(listUnreachedStates(finalBookings)).toEqual([]);
    },
  );
});
