import {openReconnectingStream} from '../../src/Services/reconnectingStream';

function openTestStream() {
  const openStream = jest.fn(() => jest.fn());
  const closeStream = openReconnectingStream(
    {openStream},
    {onOpen: jest.fn(), onEvent: jest.fn()},
  );
  return {
    openStream,
    closeStream,
    getConnection: () => openStream.mock.lastCall[0],
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
});

afterEach(() => jest.restoreAllMocks());

describe('openReconnectingStream', () => {
  it('doubles the delay after each failure, up to 30 s', () => {
    const {getConnection} = openTestStream();

    const delaysSeconds = Array.from({length: 7}, () => {
      const failedAt = Date.now();
      getConnection().onError();
      jest.advanceTimersToNextTimer();
      return Math.round((Date.now() - failedAt) / 1_000);
    });

    expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('reconnects after 60 s without an event', () => {
    const {openStream} = openTestStream();

    jest.advanceTimersByTime(61_000);

    expect(openStream).toHaveBeenCalledTimes(2);
  });

  it('keeps a connection that sends heartbeats', () => {
    const {openStream, getConnection} = openTestStream();

    jest.advanceTimersByTime(50_000);
    getConnection().onEvent('heartbeat', '{}');
    jest.advanceTimersByTime(50_000);

    expect(openStream).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect after it is closed', () => {
    const {openStream, closeStream, getConnection} = openTestStream();
    getConnection().onError();

    closeStream();
    jest.advanceTimersByTime(120_000);

    expect(openStream).toHaveBeenCalledTimes(1);
  });
});
