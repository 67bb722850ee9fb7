import type { Listener, Notice } from '@stock-voice-alert/core/listening';
import { createContext } from 'react';

/** What screens may ask of the listener. */
export interface Commands extends Pick<
  Listener,
  | 'play'
  | 'stop'
  | 'setMuted'
  | 'skip'
  | 'repeat'
  | 'say'
  | 'sayMarks'
  | 'readNews'
  | 'acknowledge'
  | 'adopt'
  | 'retryNow'
  | 'now'
> {
  /** Returns the way to unsubscribe. */
  onNotice(handler: (notice: Notice) => void): () => void;
}

export const CommandsContext = createContext<Commands | undefined>(undefined);
