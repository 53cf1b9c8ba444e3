import NetInfo from '@react-native-community/netinfo';
import {network} from '../../../src/Services/Device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = network.subscribeToConnectivity(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});

it('disables the third-party reachability request', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
