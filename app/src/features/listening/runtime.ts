import { pointApiAt } from '../../lib/api';
import type { AppStore } from '../../store/store';
import type { Commands } from './commands';

export function startRuntime(store: AppStore): { commands: Commands; close(): void } {
  const follow = () => pointApiAt(store.getState().preferences.serverAddress);
  follow();
  const idle = () => undefined;
  const commands: Commands = {
    play: idle,
    stop: idle,
    setMuted: idle,
    skip: idle,
    repeat: idle,
    say: idle,
    sayMarks: idle,
    readNews: idle,
    acknowledge: idle,
    retryNow: idle,
    now: Date.now,
    onNotice: () => idle,
  };
  return { commands, close: store.subscribe(follow) };
}
