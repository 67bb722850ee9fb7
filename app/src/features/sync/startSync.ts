import { pushChannel } from '../../lib/push';
import type { AppStore } from '../../store/store';
import type { Commands } from '../listening/commands';
import { receivePushes } from './missed';
import { Syncer } from './syncer';

/**
 * Runs for as long as the listener does, with or without views. It must start before the listener's
 * first request, whose reply it may have to hold. Returns the way to stop it.
 */
export function startSync(store: AppStore, listener: Commands): () => void {
  const stopReceiving = pushChannel.onReceive((pushes) =>
    store.dispatch(receivePushes(pushes, listener)),
  );
  const syncer = new Syncer(store);
  return () => {
    syncer.close();
    stopReceiving();
  };
}
