import {Router} from 'express';
import {
  createShuttleFare,
  editShuttleFare,
  listShuttleFares,
} from './shuttleService.js';

export function createShuttleRoutes(context) {
  const router = Router();

  router.get('/shuttle-fares', async (req, res) => {
    res.json({items: await listShuttleFares(context)});
  });

  router.post('/shuttle-fares', async (req, res) => {
    res.status(201).json(await createShuttleFare(context, req.body));
  });

  router.put('/shuttle-fares/:id', async (req, res) => {
    res.json(await editShuttleFare(context, req.params.id, req.body));
  });

  return router;
}
