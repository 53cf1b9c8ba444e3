import {describe, expect, it} from 'vitest';
import {insertDeparture} from '../support/factories.js';
import {
  fetchBooking,
  fetchItems,
  getSeatsLeft,
  postCheckIn,
  postRebooking,
  postRefundRequest,
  postVoyageCancellation,
  readBody,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createCardRefundableBooking,
  createRefundableBooking,
  createUnpaidBooking,
  reportCharge,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const insertLaterDeparture = overrides =>
  insertDeparture({departAt: '2027-01-14T09:00:00+07:00', ...overrides});

const fetchOptions = (traveller, booking) =>
  fetchItems(traveller, `/bookings/${booking.id}/rebooking-options`);

describe('rebooking', () => {
  it('confirms the same booking at its price, keeps its ticket code and voids the refund', async () => {
    const {traveller, booking} = await createRefundableBooking();
    const target = await insertLaterDeparture({fareIdr: 200_000});

    const {body} = await postRebooking(traveller, booking, target);

    expect(body).toMatchObject({
      id: booking.id,
      status: 'confirmed',
      departureId: target.id,
      serviceDate: '2027-01-14',
      totalIdr: booking.totalIdr,
      ticket: {code: booking.ticket.code},
      refunds: [{status: 'voided'}],
    });
  });

  it('reserves seats once when it is repeated', async () => {
    const {traveller, booking} = await createCardRefundableBooking({pax: 2});
    const target = await insertLaterDeparture({capacity: 10});

    await readBody(postRebooking(traveller, booking, target));
    await readBody(postRebooking(traveller, booking, target));

    expect(await getSeatsLeft(target)).toBe(8);
  });

  it('clears checkedInAt after the boat turned back', async () => {
    const {traveller, operator, departure, booking} =
      await createCardPaidBooking();
    testContext.clock.setTime(departure.departAt);
    await readBody(postCheckIn(operator, {code: booking.ticket.code}));
    await postVoyageCancellation(operator, departure);

    const {body} = await postRebooking(
      traveller,
      booking,
      await insertLaterDeparture(),
    );

    expect(body).toMatchObject({
      status: 'confirmed',
      ticket: {checkedInAt: null},
    });
  });

  it('gives a new refund when the second voyage is cancelled too', async () => {
    const {traveller, operator, booking} = await createCardRefundableBooking();
    const target = await insertLaterDeparture();
    await postRebooking(traveller, booking, target);

    await postVoyageCancellation(operator, target);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      refunds: [{status: 'voided'}, {status: 'unclaimed', amountIdr: 305_000}],
    });
  });

  it.each([
    [
      'a refund request',
      ({traveller, refund}) => postRefundRequest(traveller, refund),
    ],
    ['a chargeback', ({payment}) => reportCharge(payment, 'charged_back')],
  ])('is refused after %s', async (description, closeRefund) => {
    const scenario = await createCardRefundableBooking();
    await closeRefund(scenario);

    const {body} = await postRebooking(
      scenario.traveller,
      scenario.booking,
      await insertLaterDeparture(),
    );

    expect(body.code).toBe('rebooking_unavailable');
  });

  it('is refused for a booking that was unpaid', async () => {
    const {traveller, operator, departure, booking} =
      await createUnpaidBooking();
    await postVoyageCancellation(operator, departure);

    const {body} = await postRebooking(
      traveller,
      booking,
      await insertLaterDeparture(),
    );

    expect(body.code).toBe('rebooking_unavailable');
  });
});

describe('rebooking 2 executive ferry seats to the island at 150000', () => {
  it.each([
    {class: 'executive', fareIdr: 200_000},
    {class: 'vip', fareIdr: 150_000},
    {class: 'economy', fareIdr: 76_000},
    {capacity: 2},
  ])('offers and accepts %j', async fields => {
    const {traveller, booking} = await createCardRefundableBooking();
    const target = await insertLaterDeparture(fields);

    const options = await fetchOptions(traveller, booking);
    const response = await postRebooking(traveller, booking, target);

    expect(options).toMatchObject([{id: target.id}]);
    expect(response.status).toBe(200);
  });

  it.each([
    [{class: 'vip', fareIdr: 150_001}, 'departure_not_eligible'],
    [{mode: 'flight'}, 'departure_not_eligible'],
    [{direction: 'to_mainland'}, 'departure_not_eligible'],
    [{capacity: 1}, 'insufficient_seats'],
    [{departAt: '2027-01-10T11:59:00+07:00'}, 'sales_closed'],
  ])('omits %j and refuses it with %s', async (fields, expectedCode) => {
    const {traveller, booking} = await createCardRefundableBooking();
    const target = await insertLaterDeparture(fields);

    const options = await fetchOptions(traveller, booking);
    const {body} = await postRebooking(traveller, booking, target);

    expect(options).toEqual([]);
    expect(body.code).toBe(expectedCode);
  });
});
