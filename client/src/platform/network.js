import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // isInternetReachable is false on a venue network without internet, so it is not used.
    // isConnected is null while unknown, which is not a loss of the network.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, type}) =>
        listener({isConnected: isConnected !== false, type}),
      ),
  };
}
