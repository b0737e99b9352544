import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { onConnectionChange } from '../../platform/connection.ts';
import { onForegroundChange } from '../../platform/foreground.ts';

onlineManager.setEventListener(onConnectionChange);
focusManager.setEventListener(onForegroundChange);

export const queryClient = new QueryClient({
  defaultOptions: {
    // A device's idea of being offline is often wrong, and a paused query would show a spinner for ever.
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});
