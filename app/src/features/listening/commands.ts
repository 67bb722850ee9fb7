import type { Notice } from '@stock-voice-alert/core/listening';
import type { Direction, ServedNews, StockKey, VoiceId } from '@stock-voice-alert/core/model';
import { createContext } from 'react';

/** What screens may ask of the listener. */
export interface Commands {
  play(only?: StockKey): void;
  stop(): void;
  setMuted(muted: boolean): void;
  skip(): void;
  repeat(): void;
  /** A preview, a sample or a replay. */
  say(texts: string[], options?: { voice?: VoiceId; speed?: number; tone?: Direction }): void;
  sayMarks(): void;
  readNews(items: ServedNews[]): void;
  acknowledge(alertId: string, time: string): void;
  retryNow(): void;
  /** Market time. */
  now(): number;
  /** Returns the way to unsubscribe. */
  onNotice(handler: (notice: Notice) => void): () => void;
}

export const CommandsContext = createContext<Commands | undefined>(undefined);
