import {Router} from 'express';
import {
  completeRefund,
  listOpenRefunds,
  requestRefund,
} from './refundService.js';

export function createRefundRoutes(context) {
  const router = Router();

  router.post('/refunds/:id/request', async (req, res) => {
    res.json(
      await requestRefund(context, req.profile, req.params.id, req.body),
    );
  });

  router.post('/refunds/:id/completion', async (req, res) => {
    res.json(
      await completeRefund(context, req.profile, req.params.id, req.body),
    );
  });

  router.get('/operator/refunds', async (req, res) => {
    res.json(await listOpenRefunds(context, req.query));
  });

  return router;
}
