import {Router} from 'express';
import {checkInTicket} from './checkInService.js';
import {getOwnTicket} from './ticketService.js';

export function createTicketRoutes(context) {
  const router = Router();

  router.get('/tickets/:id', async (req, res) => {
    res.json(await getOwnTicket(context, req.profile, req.params.id));
  });

  router.post('/checkin', async (req, res) => {
    res.json(await checkInTicket(context, req.profile, req.body));
  });

  return router;
}
