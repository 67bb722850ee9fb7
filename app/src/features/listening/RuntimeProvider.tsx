import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { queryClient } from '../../lib/queryClient';
import { claimTab, type TabClaim } from '../../lib/soleTab';
import { createStore, type AppStore } from '../../store/store';
import { startSync } from '../sync/startSync';
import { CommandsContext, type Commands } from './commands';
import { Runtime } from './runtime';

/** Without commands, another tab is the one that speaks and saves. */
interface Session {
  store: AppStore;
  commands?: Commands;
}

// Kept outside React: Android may destroy the views while the media service goes on reading.
let session: Session | undefined;
let close: (() => void) | undefined;
let claim: TabClaim | undefined;
let turn = 0;
const watchers = new Set<() => void>();

function run(store: AppStore): Commands {
  const runtime = new Runtime(store);
  // In the same task, since sync has to see the listener's first request.
  const stopSync = startSync(store, runtime.commands);
  close = () => {
    stopSync();
    runtime.close();
  };
  return runtime.commands;
}

/** Each turn reads the disk afresh, since the other tab may have changed it. */
async function begin(sole: boolean) {
  const mine = (turn += 1);
  close?.();
  close = undefined;
  const store = createStore(undefined, () => sole && turn === mine);
  await store.disk.open();
  if (turn !== mine) return;
  session = { store, commands: sole ? run(store) : undefined };
  watchers.forEach((changed) => changed());
}

function watch(changed: () => void) {
  claim ??= claimTab((sole) => void begin(sole));
  watchers.add(changed);
  return () => void watchers.delete(changed);
}

interface Props {
  children: ReactNode;
  /** Drawn in place of the app while it is open in another tab. */
  elsewhere(takeOver: () => void): ReactNode;
}

/** Draws nothing until the stored data has been read. */
export function RuntimeProvider({ children, elsewhere }: Props) {
  const current = useSyncExternalStore(watch, () => session);
  if (!current) return null;
  return (
    <Provider store={current.store}>
      <QueryClientProvider client={queryClient}>
        {current.commands ? (
          <CommandsContext value={current.commands}>{children}</CommandsContext>
        ) : (
          elsewhere(() => claim?.takeOver())
        )}
      </QueryClientProvider>
    </Provider>
  );
}
