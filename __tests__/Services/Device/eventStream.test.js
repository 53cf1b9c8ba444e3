import {eventStream} from '../../../src/Services/Device/eventStream';

jest.useFakeTimers();

let requests;

// The real react-native-sse runs on this fake.
class FakeXMLHttpRequest {
  static LOADING = 3;
  static DONE = 4;

  responseText = '';
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();

  send() {
    requests.push(this);
  }

  receiveChunk(text) {
    this.responseText += text;
    this.emitState(FakeXMLHttpRequest.LOADING, 200);
  }

  endResponse(status) {
    this.emitState(FakeXMLHttpRequest.DONE, status);
  }

  emitState(readyState, status) {
    Object.assign(this, {readyState, status});
    this.onreadystatechange();
  }
}

function openStream() {
  const callbacks = {onOpen: jest.fn(), onEvent: jest.fn(), onError: jest.fn()};
  const closeStream = eventStream.openStream({
    url: 'https://api.example.test/events',
    headers: {Authorization: 'Bearer token-1'},
    eventNames: ['departure'],
    ...callbacks,
  });
  jest.runAllTimers();
  return {...callbacks, closeStream, request: requests[0]};
}

beforeEach(() => {
  requests = [];
  global.XMLHttpRequest = FakeXMLHttpRequest;
});

it('sends the given headers', () => {
  const {request} = openStream();

  expect(request.setRequestHeader).toHaveBeenCalledWith(
    'Authorization',
    'Bearer token-1',
  );
});

it('calls onOpen on the first chunk', () => {
  const {request, onOpen} = openStream();

  request.receiveChunk(': connected\n\n');

  expect(onOpen).toHaveBeenCalledTimes(1);
});

it('reports an event that arrives in two chunks', () => {
  const {request, onEvent} = openStream();

  request.receiveChunk('event: departure\ndata: {"seats');
  request.receiveChunk('Left":2}\n\n');

  expect(onEvent.mock.calls).toEqual([['departure', '{"seatsLeft":2}']]);
});

it.each([
  ['the server ends the response', request => request.endResponse(200)],
  ['the status is 401', request => request.endResponse(401)],
  ['the network fails', request => request.onerror()],
])('calls onError once and does not reconnect when %s', (_, endConnection) => {
  const {request, onError} = openStream();

  endConnection(request);
  jest.runAllTimers();

  expect(onError).toHaveBeenCalledTimes(1);
  expect(requests).toHaveLength(1);
});

it('aborts the request on closeStream without calling onError', () => {
  const {request, closeStream, onError} = openStream();

  closeStream();
  request.endResponse(0);
  jest.runAllTimers();

  expect(request.abort).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});
