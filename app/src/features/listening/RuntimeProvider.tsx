import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { queryClient } from '../../lib/queryClient';
import { createStore } from '../../store/store';
import { CommandsContext, type Commands } from './commands';
import { startRuntime } from './runtime';

const store = createStore();

/** Draws nothing until the stored data has been read. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const [commands, setCommands] = useState<Commands>();
  useEffect(() => {
    const starting = store.disk.open().then(() => startRuntime(store));
    void starting.then((runtime) => setCommands(runtime.commands));
    return () => void starting.then((runtime) => runtime.close());
  }, []);
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        {commands && <CommandsContext value={commands}>{children}</CommandsContext>}
      </QueryClientProvider>
    </Provider>
  );
}
