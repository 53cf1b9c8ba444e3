import pg from 'pg';
import sql from 'sql-template-tag';
import {queryRows} from '../../db/query.js';
import {describeError} from '../../lib/errors.js';

export const DEPARTURE_CHANNEL = 'departure_changes';
export const NOTIFICATION_CHANNEL = 'notifications';
const RECONNECT_DELAY_MS = 1_000;

/** Sends a JSON message of under 8,000 bytes to every instance, when `db` commits. */
export async function publishMessage(db, channel, message) {
  await queryRows(
    db,
    sql`SELECT pg_notify(${channel}, ${JSON.stringify(message)})`,
  );
}

/**
 * Listens to both channels on a dedicated connection, and reconnects when it drops.
 * @param {object} options
 * @param {(channel: string, message: object) => void} options.onMessage
 * @param {() => void} options.onConnect Messages sent before this call were missed.
 * @returns {Promise<() => Promise<void>>} Stops listening.
 */
export async function listenToChannels({
  databaseUrl,
  logger,
  onMessage,
  onConnect,
}) {
  let client;
  let reconnectTimer;
  let isStopped = false;

  function scheduleReconnect(error) {
    if (!isStopped) {
      logger.warn(describeError(error), 'event listener disconnected');
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }
  }

  async function connectClient() {
    client = new pg.Client({connectionString: databaseUrl, keepAlive: true});
    client.on('error', scheduleReconnect);
    client.on('notification', ({channel, payload}) =>
      onMessage(channel, JSON.parse(payload)),
    );
    try {
      await client.connect();
      await client.query(
        `LISTEN ${DEPARTURE_CHANNEL}; LISTEN ${NOTIFICATION_CHANNEL}`,
      );
      onConnect();
    } catch (error) {
      scheduleReconnect(error);
    }
  }

  await connectClient();
  return async function stopListening() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
