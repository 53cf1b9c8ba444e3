import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host on iOS; only our API's reachability matters.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /**
   * Reports the current state and each change. An unknown state counts as connected.
   * @param {(isConnected: boolean) => void} listener
   * @returns {() => void} Unsubscribes `listener`.
   */
  subscribeToConnectivity: listener =>
    NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true)),
};
