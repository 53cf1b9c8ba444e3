import {hash, randomUUID} from 'node:crypto';
import express, {Router} from 'express';
import {ACCEPTED_CARD_NUMBER, renderCardPage} from './cardPage.js';

const NOT_FOUND_BODY = {
  status_code: '404',
  status_message: 'transaction not found',
};

/**
 * Simulates the Midtrans Snap and Core API calls that the real gateway makes, with a card page.
 * Orders are kept in memory.
 * @param {{midtrans: {serverKey: string, signatureKey: string}, publicUrl: string}} config
 */
export function createMidtransSimulator({midtrans, publicUrl}) {
  const orders = new Map();
  const router = Router();

  function describeOrder(order) {
    const statusCode = order.status === 'deny' ? '202' : '200';
    const grossAmount = order.amountIdr.toFixed(2);
    return {
      order_id: order.id,
      status_code: statusCode,
      gross_amount: grossAmount,
      transaction_id: order.transactionId,
      transaction_status: order.status,
      fraud_status: 'accept',
      payment_type: 'credit_card',
      signature_key: hash(
        'sha512',
        order.id + statusCode + grossAmount + midtrans.signatureKey,
      ),
    };
  }

  function sendNotification(order) {
    return fetch(`${publicUrl}/payments/callback`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(describeOrder(order)),
    });
  }

  function createStatusChange(requiredStatus, nextStatus) {
    return ({order}, res) => {
      if (order.status !== requiredStatus) {
        res.json({
          status_code: '412',
          status_message: `transaction_status=${order.status}`,
        });
        return;
      }
      order.status = nextStatus;
      res.json(describeOrder(order));
    };
  }

  router.use(['/snap', '/v2'], (req, res, next) => {
    if (
      req.get('Authorization') === `Basic ${btoa(`${midtrans.serverKey}:`)}`
    ) {
      next();
    } else {
      res.status(401).json({error_messages: ['unknown server key']});
    }
  });

  router.param('orderId', (req, res, next, orderId) => {
    req.order = orders.get(orderId);
    if (req.order) {
      next();
    } else {
      res.status(404).json(NOT_FOUND_BODY);
    }
  });

  router.post('/snap/v1/transactions', express.json(), (req, res) => {
    const {order_id: id, gross_amount: amountIdr} =
      req.body.transaction_details;
    const itemTotalIdr = req.body.item_details.reduce(
      (total, item) => total + item.price * item.quantity,
      0,
    );
    if (orders.has(id) || itemTotalIdr !== amountIdr) {
      res.status(400).json({
        error_messages: [
          'order_id is in use, or item_details do not sum to gross_amount',
        ],
      });
      return;
    }
    orders.set(id, {id, amountIdr, finishUrl: req.body.callbacks.finish});
    res.status(201).json({
      token: id,
      redirect_url: `${publicUrl}${req.baseUrl}/pages/${id}`,
    });
  });

  router.get('/v2/:orderId/status', ({order}, res) => {
    res.json(order.status ? describeOrder(order) : NOT_FOUND_BODY);
  });
  router.post('/v2/:orderId/cancel', createStatusChange('capture', 'cancel'));
  router.post(
    '/v2/:orderId/refund',
    createStatusChange('settlement', 'refund'),
  );

  router.get('/pages/:orderId', ({order}, res) => {
    res.send(renderCardPage(order));
  });

  router.post(
    '/pages/:orderId',
    express.urlencoded(),
    async ({order, body}, res) => {
      if (body.cardNumber && (!order.status || order.status === 'deny')) {
        order.status =
          body.cardNumber === ACCEPTED_CARD_NUMBER ? 'capture' : 'deny';
        order.transactionId = randomUUID();
        await sendNotification(order);
      }
      res.redirect(303, `${order.finishUrl}?order_id=${order.id}`);
    },
  );

  return router;
}
