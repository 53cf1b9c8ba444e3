import {describeError} from '../../lib/errors.js';
import {selectDeparturesByIds} from '../departures/departureRepository.js';
import {
  DEPARTURE_CHANNEL,
  listenToChannels,
  publishMessage,
} from './channels.js';

// NOTIFY serialises commits, so seat changes are collected and published outside
// their transactions. Together the two intervals keep delivery under 2 s.
const PUBLISH_INTERVAL_MS = 200;
const BROADCAST_INTERVAL_MS = 1_000;
// 150 UUIDs stay under the 8,000-byte limit of a NOTIFY payload.
const MAX_IDS_PER_MESSAGE = 150;
// About 100 KB per stream. For a larger change, such as a new season, a refetch costs less.
const MAX_BROADCAST_DEPARTURE_COUNT = 200;

/**
 * @typedef {object} Subscriber
 * @property {string} [profileId] Absent for a guest.
 * @property {(text: string) => void} writeText
 * @property {() => void} endStream
 */

const formatEvent = (name, data) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

function drainSet(set) {
  const values = [...set];
  set.clear();
  return values;
}

/** Carries departure changes and notifications from any instance to this instance's streams. */
export function createEventHub({db, config, logger}) {
  const subscribers = new Set();
  const idsToPublish = new Set();
  const idsToBroadcast = new Set();
  let timers = [];
  let stopListening;
  let isRunning = false;

  function handleMessage(channel, message) {
    if (channel === DEPARTURE_CHANNEL) {
      message.departureIds.forEach(id => idsToBroadcast.add(id));
      return;
    }
    for (const subscriber of subscribers) {
      if (subscriber.profileId === message.profileId) {
        subscriber.writeText(formatEvent('notification', message.notification));
      }
    }
  }

  // A client refetches when it reconnects, so this repairs any missed event.
  function endAllStreams() {
    drainSet(subscribers).forEach(subscriber => subscriber.endStream());
  }

  async function processPendingIds(pendingIds, processIds) {
    const departureIds = drainSet(pendingIds);
    try {
      await processIds(departureIds);
    } catch (error) {
      departureIds.forEach(id => pendingIds.add(id));
      logger.warn(describeError(error), 'departure events postponed');
    }
  }

  async function publishDepartures(departureIds) {
    for (
      let offset = 0;
      offset < departureIds.length;
      offset += MAX_IDS_PER_MESSAGE
    ) {
      await publishMessage(db, DEPARTURE_CHANNEL, {
        departureIds: departureIds.slice(offset, offset + MAX_IDS_PER_MESSAGE),
      });
    }
  }

  async function broadcastDepartures(departureIds) {
    if (departureIds.length === 0 || subscribers.size === 0) {
      return;
    }
    if (departureIds.length > MAX_BROADCAST_DEPARTURE_COUNT) {
      endAllStreams();
      return;
    }
    const departures = await selectDeparturesByIds(db, departureIds);
    const existingIds = new Set(departures.map(departure => departure.id));
    const text = [
      ...departures.map(departure => formatEvent('departure', departure)),
      ...departureIds
        .filter(id => !existingIds.has(id))
        .map(id => formatEvent('departure_deleted', {id})),
    ].join('');
    subscribers.forEach(subscriber => subscriber.writeText(text));
  }

  const flushDepartureChanges = () =>
    processPendingIds(idsToPublish, publishDepartures);

  return {
    async start() {
      stopListening = await listenToChannels({
        databaseUrl: config.databaseUrl,
        logger,
        onMessage: handleMessage,
        onConnect: endAllStreams,
      });
      isRunning = true;
      timers = [
        setInterval(flushDepartureChanges, PUBLISH_INTERVAL_MS),
        setInterval(
          () => processPendingIds(idsToBroadcast, broadcastDepartures),
          BROADCAST_INTERVAL_MS,
        ),
      ];
    },

    async stop() {
      isRunning = false;
      timers.forEach(clearInterval);
      endAllStreams();
      await stopListening();
    },

    /** Queues departures whose change is already committed. */
    queueDepartureChanges(departureIds) {
      departureIds.forEach(id => idsToPublish.add(id));
    },

    flushDepartureChanges,

    /**
     * @param {Subscriber} subscriber
     * @returns {() => void} Removes the subscriber.
     */
    addSubscriber(subscriber) {
      subscribers.add(subscriber);
      // A stream that opens during shutdown would keep the process from exiting.
      if (!isRunning) {
        endAllStreams();
      }
      return () => subscribers.delete(subscriber);
    },
  };
}

/** Sends the departures to every open stream, once the transaction commits. */
export function announceDepartures(transaction, departureIds) {
  transaction.runAfterCommit(() =>
    transaction.eventHub.queueDepartureChanges(departureIds),
  );
}
