import cors from 'cors';
import express from 'express';
import pino from 'pino';
import {createApp} from '../src/app.js';
import {createContext} from '../src/context.js';
import {createMidtransGateway} from '../src/gateways/midtransGateway.js';
import {expireBookings} from '../src/modules/bookings/cancellationService.js';
import {startServer} from '../src/server.js';
import {AdjustableClock} from './AdjustableClock.js';
import {createMidtransSimulator} from './midtransSimulator/simulatorRoutes.js';

// The browser preview is another origin; a phone needs no CORS.
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Date'],
  maxAge: 600,
};

/**
 * Starts the real app and job runner with development gateways, and with these extra routes:
 * `GET /dev/sms`, `POST /dev/clock` and the Midtrans simulator under `/dev/midtrans`.
 * @returns {Promise<{context: object, stopServer: () => Promise<void>}>}
 */
export async function startDevServer({config, smsGateway, weatherGateway}) {
  const clock = new AdjustableClock();
  const context = createContext({
    config,
    clock,
    logger: pino({level: 'error'}),
    smsGateway,
    paymentGateway: createMidtransGateway(config.midtrans),
    weatherGateway,
  });

  const app = express();
  app.use(cors(PREVIEW_CORS_OPTIONS));
  app.use('/dev/midtrans', createMidtransSimulator(config));
  app.get('/dev/sms', (req, res) => {
    res.json(smsGateway.messages.at(-1) ?? null);
  });
  app.post('/dev/clock', express.json(), async (req, res) => {
    clock.advanceTime(req.body.advanceMinutes, 'minutes');
    await expireBookings(context);
    res.json({currentTime: clock.getCurrentTime()});
  });
  app.use(createApp(context));

  return {context, stopServer: await startServer(context, app)};
}
