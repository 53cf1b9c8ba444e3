import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {buildImage, buildPassengers} from './factories.js';
import {VALID_SIGNATURE} from './FakePaymentGateway.js';
import {testContext} from './testContext.js';

const BOOKING_FEE_IDR = 5_000;

export const requestAsGuest = () =>
  supertest.agent(testContext.config.publicUrl);

/** Starts a request with a user's token: `requestAs(traveller).get('/me')`. */
export const requestAs = user =>
  requestAsGuest().auth(user.token, {type: 'bearer'});

/** Returns the body of a request that arranges or reads state, and so must succeed. */
export async function readBody(pendingResponse) {
  const {ok, status, body, request} = await pendingResponse;
  if (!ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

function describeProduct({departure, tour, shuttleFare, pax}) {
  if (tour) {
    return {
      type: 'tour',
      tourId: tour.id,
      serviceDate: '2027-01-12',
      pax,
      subtotalIdr: tour.priceIdr * pax,
    };
  }
  if (shuttleFare) {
    return {
      type: 'shuttle',
      shuttleFareId: shuttleFare.id,
      shuttleDirection: 'pickup_from_port',
      pickupAt: '2027-01-12T05:45:00.000Z',
      pickupAddress: 'Jl. Raya Tambak 12',
      pax,
      subtotalIdr: shuttleFare.priceIdr,
    };
  }
  return {
    type: departure.mode,
    departureId: departure.id,
    passengers: buildPassengers(pax),
    subtotalIdr: departure.fareIdr * pax,
  };
}

/**
 * Posts a valid booking of two people for one of `departure`, `tour` or `shuttleFare`.
 * Any other option replaces a field of the body.
 */
export function postBooking(traveller, options) {
  const {
    departure,
    tour,
    shuttleFare,
    pax = options.passengers?.length ?? 2,
    idempotencyKey = randomUUID(),
    ...overrides
  } = options;
  const {subtotalIdr, ...fields} = describeProduct({
    departure,
    tour,
    shuttleFare,
    pax,
  });
  return requestAs(traveller)
    .post('/bookings')
    .set('Idempotency-Key', idempotencyKey)
    .send({
      ...fields,
      expectedTotalIdr: subtotalIdr + BOOKING_FEE_IDR,
      ...overrides,
    });
}

export const postPayment = (traveller, booking, method) =>
  requestAs(traveller).post('/payments').send({bookingId: booking.id, method});

export async function postReceipt(traveller, payment, imageBytes) {
  const bytes = imageBytes ?? (await buildImage());
  return requestAs(traveller)
    .post(`/payments/${payment.id}/receipt`)
    .attach('receipt', bytes, 'receipt.jpg');
}

export const postReview = (operator, payment, review = {decision: 'approve'}) =>
  requestAs(operator).post(`/payments/${payment.id}/review`).send(review);

/** Posts a notification that FakePaymentGateway accepts. */
export const postProviderNotification = (payment, overrides) =>
  requestAsGuest()
    .post('/payments/callback')
    .send({
      order_id: payment.id,
      status_code: '200',
      gross_amount: `${payment.amountIdr}.00`,
      signature_key: VALID_SIGNATURE,
      ...overrides,
    });

export const postVoyageCancellation = (
  operator,
  departure,
  cancellation = {statusReason: 'high_waves'},
) =>
  requestAs(operator)
    .post(`/departures/${departure.id}/cancellation`)
    .send(cancellation);

export const postCheckIn = (operator, scan) =>
  requestAs(operator)
    .post('/checkin')
    .send({scanId: randomUUID(), ...scan});

export const postVoyageDelay = (operator, departure, times) =>
  requestAs(operator)
    .post(`/voyages/${departure.voyageId}/delay`)
    .send({statusReason: 'high_waves', ...times});

export const postOwnCancellation = (traveller, booking) =>
  requestAs(traveller).post(`/bookings/${booking.id}/cancellation`);

export const postOperatorCancellation = (
  operator,
  booking,
  reason = 'Requested by phone',
) =>
  requestAs(operator)
    .post(`/operator/bookings/${booking.id}/cancellation`)
    .send({reason});

export const postLateTransfer = (operator, booking, overrides) =>
  requestAs(operator)
    .post(`/operator/bookings/${booking.id}/transfers`)
    .send({
      receivedIdr: booking.totalIdr,
      bankReference: 'TRX-1001',
      ...overrides,
    });

export const postRebooking = (traveller, booking, departure) =>
  requestAs(traveller)
    .post(`/bookings/${booking.id}/rebooking`)
    .send({departureId: departure.id});

export const buildBankAccount = overrides => ({
  bankName: 'Bank Contoh',
  accountNumber: '1234567890',
  accountHolder: 'Siti Rahmawati',
  ...overrides,
});

/** By default, a transfer refund is requested with a valid bank account. */
export const postRefundRequest = (
  user,
  refund,
  request = refund.method === 'transfer'
    ? {bankAccount: buildBankAccount()}
    : {},
) => requestAs(user).post(`/refunds/${refund.id}/request`).send(request);

export const postRefundCompletion = (
  operator,
  refund,
  bankReference = 'TRX-2001',
) =>
  requestAs(operator)
    .post(`/refunds/${refund.id}/completion`)
    .send({bankReference});

/** Returns the `items` of a list's first page. */
export async function fetchItems(user, path, query = {}) {
  const {items} = await readBody(requestAs(user).get(path).query(query));
  return items;
}

/** Follows `nextCursor` to the end of a list, and returns the item IDs of each page. */
export async function fetchPagedIds(user, path, query) {
  const {items, nextCursor} = await readBody(
    requestAs(user).get(path).query(query),
  );
  const laterPages = nextCursor
    ? await fetchPagedIds(user, path, {...query, cursor: nextCursor})
    : [];
  return [items.map(({id}) => id), ...laterPages];
}

export const fetchPayment = (traveller, payment) =>
  readBody(requestAs(traveller).get(`/payments/${payment.id}`));

export const fetchBooking = (traveller, booking) =>
  readBody(requestAs(traveller).get(`/bookings/${booking.id}`));

export const fetchNotifications = user => fetchItems(user, '/notifications');

export async function countNotifications(user, kind) {
  const notifications = await fetchNotifications(user);
  return notifications.filter(notification => notification.kind === kind)
    .length;
}

export async function getSeatsLeft(departure) {
  const {rows} = await testContext.db.query(
    'SELECT capacity - seats_sold AS seats_left FROM departures WHERE id = $1',
    [departure.id],
  );
  return rows[0].seats_left;
}
