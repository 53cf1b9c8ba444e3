import {Router} from 'express';
import {searchBookings} from './bookingSearchService.js';
import {
  getBooking,
  getOwnBooking,
  listOwnBookings,
  listPickups,
} from './bookingService.js';
import {
  cancelBookingAsOperator,
  cancelOwnBooking,
} from './cancellationService.js';
import {createBooking} from './checkoutService.js';
import {listRebookingOptions, rebookBooking} from './rebookingService.js';

export function createBookingRoutes(context) {
  const router = Router();

  router.post('/bookings', async (req, res) => {
    const idempotencyKey = req.get('Idempotency-Key');
    const booking = await createBooking(
      context,
      req.profile,
      idempotencyKey,
      req.body,
    );
    res.status(201).json(booking);
  });

  router.get('/bookings', async (req, res) => {
    res.json(await listOwnBookings(context, req.profile, req.query));
  });

  router.get('/bookings/:id', async (req, res) => {
    res.json(await getOwnBooking(context, req.profile, req.params.id));
  });

  router.post('/bookings/:id/cancellation', async (req, res) => {
    res.json(await cancelOwnBooking(context, req.profile, req.params.id));
  });

  router.get('/bookings/:id/rebooking-options', async (req, res) => {
    res.json(
      await listRebookingOptions(
        context,
        req.profile,
        req.params.id,
        req.query,
      ),
    );
  });

  router.post('/bookings/:id/rebooking', async (req, res) => {
    res.json(
      await rebookBooking(
        context,
        req.profile,
        req.params.id,
        req.body.departureId,
      ),
    );
  });

  router.get('/operator/pickups', async (req, res) => {
    res.json(await listPickups(context, req.query));
  });

  router.get('/operator/bookings', async (req, res) => {
    res.json({items: await searchBookings(context, req.query.query)});
  });

  router.get('/operator/bookings/:id', async (req, res) => {
    res.json(await getBooking(context, req.params.id));
  });

  router.post('/operator/bookings/:id/cancellation', async (req, res) => {
    res.json(
      await cancelBookingAsOperator(
        context,
        req.profile,
        req.params.id,
        req.body.reason,
      ),
    );
  });

  return router;
}
