import {Router} from 'express';
import {getUploadedBytes} from '../files/uploads.js';
import {handleProviderNotification} from './cardService.js';
import {APP_RETURN_URL, renderPaymentReturnPage} from './paymentReturnPage.js';
import {createPayment, getOwnPayment} from './paymentService.js';
import {listReversals} from './reversalService.js';
import {listReceiptReviews, reviewReceipt} from './reviewService.js';
import {recordLateTransfer, uploadReceipt} from './transferService.js';

export function createPaymentRoutes(context) {
  const router = Router();

  router.post('/payments', async (req, res) => {
    res.status(201).json(await createPayment(context, req.profile, req.body));
  });

  router.post('/payments/callback', async (req, res) => {
    await handleProviderNotification(context, req.body);
    res.json({status: 'ok'});
  });

  router.get('/payment-return', (req, res) => {
    res.set('Refresh', `0; url=${APP_RETURN_URL}`);
    res.send(renderPaymentReturnPage());
  });

  router.get('/payments/:id', async (req, res) => {
    res.json(await getOwnPayment(context, req.profile, req.params.id));
  });

  router.post('/payments/:id/receipt', async (req, res) => {
    const bytes = getUploadedBytes(req, 'receipt');
    res.json(await uploadReceipt(context, req.profile, req.params.id, bytes));
  });

  router.post('/payments/:id/review', async (req, res) => {
    res.json(
      await reviewReceipt(context, req.profile, req.params.id, req.body),
    );
  });

  router.get('/operator/receipts', async (req, res) => {
    res.json(await listReceiptReviews(context, req.query));
  });

  router.get('/operator/reversals', async (req, res) => {
    res.json(await listReversals(context, req.query));
  });

  router.post('/operator/bookings/:id/transfers', async (req, res) => {
    res.json(
      await recordLateTransfer(context, req.profile, req.params.id, req.body),
    );
  });

  return router;
}
