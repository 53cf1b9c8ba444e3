import {Router} from 'express';
import {
  createTour,
  editTour,
  getTourAvailability,
  listTours,
} from './tourService.js';

export function createTourRoutes(context) {
  const router = Router();

  router.get('/tours', async (req, res) => {
    res.json({items: await listTours(context)});
  });

  router.post('/tours', async (req, res) => {
    res.status(201).json(await createTour(context, req.body));
  });

  router.put('/tours/:id', async (req, res) => {
    res.json(await editTour(context, req.params.id, req.body));
  });

  router.get('/tours/:id/availability', async (req, res) => {
    res.json(await getTourAvailability(context, req.params.id, req.query.date));
  });

  return router;
}
