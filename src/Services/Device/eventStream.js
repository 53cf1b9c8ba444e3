import EventSource from 'react-native-sse';

// react-native-sse emits no event when the server ends the response; it only
// calls open() again. This subclass reports that call as an error instead.
class SingleConnectionEventSource extends EventSource {
  hasOpened = false;

  open() {
    if (this.hasOpened) {
      this.dispatch('error', {type: 'error'});
      return;
    }
    this.hasOpened = true;
    super.open();
  }
}

export const eventStream = {
  /**
   * Opens one server-sent events connection. Reconnecting is the caller's job.
   * @param {object} options
   * @param {string} options.url
   * @param {Record<string, string>} options.headers
   * @param {string[]} options.eventNames Events to pass to `onEvent`.
   * @param {() => void} options.onOpen Called on the first bytes of the response body.
   * @param {(name: string, dataText: string) => void} options.onEvent
   * @param {() => void} options.onError Called once, when the connection fails or ends.
   * @returns {() => void} Closes the connection without calling `onError`.
   */
  openStream({url, headers, eventNames, onOpen, onEvent, onError}) {
    const eventSource = new SingleConnectionEventSource(url, {
      headers,
      lineEndingCharacter: '\n',
      timeoutBeforeConnection: 0,
      // Milliseconds from the end of the response to the second open(); 0 disables it.
      pollingInterval: 1,
    });

    function closeStream() {
      eventSource.removeAllEventListeners();
      eventSource.close();
    }

    eventSource.addEventListener('open', () => onOpen());
    eventSource.addEventListener('error', () => {
      closeStream();
      onError();
    });
    for (const name of eventNames) {
      eventSource.addEventListener(name, ({data}) => onEvent(name, data));
    }
    return closeStream;
  },
};
