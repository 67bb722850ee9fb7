import { notifyManager, QueryClient } from '@tanstack/react-query';

// Its default is a timer, and on a locked phone those would pile up all day.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export const queryClient = new QueryClient({
  // axios does the retrying, and only a request can tell whether a server on the LAN is there.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
