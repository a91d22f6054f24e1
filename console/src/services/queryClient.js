import {ErrorCode} from '@cuedial/protocol';
import {MutationCache, QueryClient} from '@tanstack/react-query';

// `navigator.onLine` says nothing about a server on loopback or an isolated production network.
const networkMode = 'always';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode,
      // The console socket reports every change, so data is current until it is invalidated.
      staleTime: Infinity,
      retry: (failureCount, error) =>
        failureCount === 0 && error.code === ErrorCode.UNAVAILABLE,
    },
    mutations: {networkMode},
  },
  // A mutation stays pending until the visible lists show its result, also without the socket.
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});
