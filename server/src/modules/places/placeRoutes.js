import {Router} from 'express';
import {createPlace, editPlace, listPlaces} from './placeService.js';

export function createPlaceRoutes(context) {
  const router = Router();

  router.get('/places', async (req, res) => {
    res.json({items: await listPlaces(context, {kind: req.query.kind})});
  });

  router.post('/places', async (req, res) => {
    res.status(201).json(await createPlace(context, req.body));
  });

  router.put('/places/:id', async (req, res) => {
    res.json(await editPlace(context, req.params.id, req.body));
  });

  return router;
}
