import { QueryClient } from '@tanstack/react-query';
import { useSession } from './session';

// A call made offline fails at once and says so, rather than waiting unseen for the network.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always', gcTime: 0 } },
});

useSession.subscribe((now, before) => now.user?.id !== before.user?.id && queryClient.clear());
