import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createClient } from '../sync/index.js';
import { ClientContext } from './client.js';
import { ServicesContext } from './services.js';

// A request fails at once when offline, so that a screen can say so. Sync decides when results are stale.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

function connectQueryClient(client, queryClient) {
  return client.store.subscribe((state, previous) => {
    const isReachable = ({ sync }) => sync.isOnline && !sync.error;
    const hasReconnected = isReachable(state) && !isReachable(previous);
    if (state.session.userId !== previous.session.userId) queryClient.resetQueries();
    else if (state.pulledAt !== previous.pulledAt || hasReconnected) queryClient.invalidateQueries();
  });
}

export function StoreProvider({ services, children }) {
  const [client] = useState(() => createClient(services));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));

  useEffect(() => connectQueryClient(client, queryClient), [client, queryClient]);
  useEffect(() => {
    client.start();
    return () => {
      client.stop().then(() => queryClient.clear());
    };
  }, [client, queryClient]);

  return (
    <ServicesContext value={services}>
      <ClientContext value={client}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ClientContext>
    </ServicesContext>
  );
}
