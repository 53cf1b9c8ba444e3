const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 s. A mobile link can die without an error.
const IDLE_TIMEOUT_MS = 60_000;

// The random part keeps phones from reconnecting together after a server restart.
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps an event stream open, and reconnects with exponential backoff.
 * @param {object} eventStream The device adapter.
 * @param {object} options Those of its `openStream`, without `onError`.
 * @returns {() => void} Closes the stream for good.
 */
export function openReconnectingStream(
  eventStream,
  {onOpen, onEvent, ...options},
) {
  let failureCount = 0;
  let closeConnection;
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function scheduleReconnect() {
    closeConnection();
    setTimer(openConnection, getRetryDelayMs(failureCount++));
  }

  function openConnection() {
    setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    closeConnection = eventStream.openStream({
      ...options,
      onOpen() {
        failureCount = 0;
        onOpen();
      },
      onEvent(name, dataText) {
        setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
        onEvent(name, dataText);
      },
      onError: scheduleReconnect,
    });
  }

  openConnection();
  return function closeStream() {
    clearTimeout(timer);
    closeConnection();
  };
}
