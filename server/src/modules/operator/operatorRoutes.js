import {Router} from 'express';
import {getOperatorSummary, listAllListings} from './operatorService.js';

export function createOperatorRoutes(context) {
  const router = Router();

  router.get('/operator/summary', async (req, res) => {
    res.json(await getOperatorSummary(context));
  });

  router.get('/operator/listings', async (req, res) => {
    res.json(await listAllListings(context));
  });

  return router;
}
