import type { Tongue, UnspokenReason, VoiceId } from '../model';
import type { Sentence } from './host';

export type Outcome = 'heard' | UnspokenReason;

/** A sentence in words, with what its queue does when it starts and stops sounding. */
export interface Utterance {
  sentence: Sentence;
  /** Set where the words are not in the tongue that was asked for. */
  tongue?: Tongue;
  begin?(): void;
  end?(outcome: Outcome): void;
}

/** What a queue would say next. Offering or wording one changes nothing; only `begin` does. */
export interface Turn {
  /** The same for the same matter, although a new quote may change its words. */
  id: string;
  voice?: VoiceId | undefined;
  speed?: number | undefined;
  /** Fetch its audio, but let nothing start yet. */
  notYet?: boolean;
  word(tongue: Tongue): Utterance;
  /** The speaker is silent and waits for this turn's audio. */
  reserve?(): void;
}
