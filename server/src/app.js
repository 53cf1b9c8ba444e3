import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createSessionLoader} from './middleware/authentication.js';
import {createErrorHandler} from './middleware/errorHandler.js';
import {sendJson} from './middleware/jsonResponse.js';
import {createOpenApiValidator} from './middleware/openApiValidator.js';
import {rejectUnstorableText} from './middleware/unstorableText.js';
import {createAuthRoutes} from './modules/auth/authRoutes.js';
import {createBookingRoutes} from './modules/bookings/bookingRoutes.js';
import {createDeletionRoutes} from './modules/deletion/deletionRoutes.js';
import {createDepartureRoutes} from './modules/departures/departureRoutes.js';
import {createEventRoutes} from './modules/events/eventRoutes.js';
import {createFileRoutes} from './modules/files/fileRoutes.js';
import {createNotificationRoutes} from './modules/notifications/notificationRoutes.js';
import {createOperatorRoutes} from './modules/operator/operatorRoutes.js';
import {createPaymentRoutes} from './modules/payments/paymentRoutes.js';
import {createPlaceRoutes} from './modules/places/placeRoutes.js';
import {createProfileRoutes} from './modules/profiles/profileRoutes.js';
import {createRefundRoutes} from './modules/refunds/refundRoutes.js';
import {createReportRoutes} from './modules/reports/reportRoutes.js';
import {createShuttleRoutes} from './modules/shuttles/shuttleRoutes.js';
import {createSystemRoutes} from './modules/system/systemRoutes.js';
import {createTicketRoutes} from './modules/tickets/ticketRoutes.js';
import {createTourRoutes} from './modules/tours/tourRoutes.js';
import {createWeatherRoutes} from './modules/weather/weatherRoutes.js';

const MAX_BODY_SIZE = '100kb';

const ROUTE_FACTORIES = [
  createDepartureRoutes,
  createBookingRoutes,
  createPaymentRoutes,
  createRefundRoutes,
  createTicketRoutes,
  createAuthRoutes,
  createProfileRoutes,
  createDeletionRoutes,
  createNotificationRoutes,
  createEventRoutes,
  createTourRoutes,
  createPlaceRoutes,
  createShuttleRoutes,
  createWeatherRoutes,
  createFileRoutes,
  createOperatorRoutes,
  createReportRoutes,
  createSystemRoutes,
];

/**
 * Builds the Express app.
 * @param {object} context See `createContext`.
 * @param {{validateResponses?: boolean}} [options] Tests also validate responses.
 */
export function createApp(context, {validateResponses = false} = {}) {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.set('etag', false);
  app.response.json = sendJson;

  app.use(helmet({crossOriginResourcePolicy: {policy: 'same-site'}}));
  app.use(compression());
  app.use((req, res, next) => {
    // The app corrects its clock from Date, and decides itself what it stores.
    res.setHeader('Date', context.clock.getCurrentTime().toUTCString());
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: MAX_BODY_SIZE}));
  app.use('/account-deletion', express.urlencoded({limit: MAX_BODY_SIZE}));
  app.use(createSessionLoader(context));
  app.use(createOpenApiValidator(context, {validateResponses}));
  app.use(rejectUnstorableText);
  app.use(ROUTE_FACTORIES.map(createRoutes => createRoutes(context)));
  app.use(createErrorHandler(context));
  return app;
}
