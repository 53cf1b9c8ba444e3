import {createPool} from './db/pool.js';
import {createFileStorage} from './gateways/fileStorage.js';
import {createPushGateway} from './gateways/pushGateway.js';
import {createSignInLimiter} from './modules/auth/signInLimiter.js';
import {createDepartureLoader} from './modules/departures/departureLoader.js';
import {createEventHub} from './modules/events/eventHub.js';

/**
 * Builds the first argument of every service function.
 * Each entry point (production, development, test) hands in its own gateways.
 *
 * @param {object} dependencies
 * @param {object} dependencies.config See `readConfig`.
 * @param {{getCurrentTime: () => Date}} dependencies.clock The source of all business time.
 * @param {import('pino').Logger} dependencies.logger
 * @param {import('./gateways/kannelGateway.js').SmsGateway} dependencies.smsGateway
 * @param {import('./gateways/midtransGateway.js').PaymentGateway} dependencies.paymentGateway
 * @param {import('./gateways/bmkgGateway.js').WeatherGateway} dependencies.weatherGateway
 */
export function createContext(dependencies) {
  const {config, clock, logger} = dependencies;
  const db = createPool(config.databaseUrl, logger);
  return {
    db,
    departureLoader: createDepartureLoader(db),
    fileStorage: createFileStorage(config.uploadDirectory),
    pushGateway: createPushGateway({db, clock}),
    eventHub: createEventHub({db, config, logger}),
    signInLimiter: createSignInLimiter({db, config}),
    ...dependencies,
  };
}
