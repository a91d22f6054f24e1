export const selectIsLinkUp = state => state.network === 'connected';

/** Reports the network state as the system sees it, which excludes a silent loss. */
export const createNetwork = hardware => ({
  subscribe: listener =>
    hardware.subscribe(
      state => state.network !== 'disconnected',
      isConnected =>
        listener({isConnected, type: isConnected ? 'wifi' : 'none'}),
      {fireImmediately: true},
    ),
});
