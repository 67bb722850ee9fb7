import { SECOND } from '../calendar';
import type { OnlineVoice } from '../model';
import { Attempt } from './attempt';
import type { Host } from './host';
import type { Utterance } from './turn';

const VOICE_TIMEOUT = 2 * SECOND;
/** Audio whose words a newer quote has changed may still be used until it is this old. */
const STILL_FRESH = 3 * SECOND;
const BETWEEN_REFETCHES = SECOND;

export interface Wanted {
  turnId: string;
  voice: OnlineVoice;
  speed: number;
  utterance: Utterance;
}
interface Fetched extends Wanted {
  wordedAt: number;
  attempt: Attempt<string>;
}
export type Ready = Fetched & { clip: string };

/** Keeps the audio of the next sentence ready, and fetches it again when its words change. */
export class Clips {
  private ready?: Ready | undefined;
  private loading?: Fetched | undefined;

  constructor(private readonly host: Host) {}

  /** Takes in the reply to the open request, if it has come or is overdue. */
  settle(mono: number): 'loaded' | 'failed' | undefined {
    const { loading } = this;
    const outcome = loading?.attempt.outcome(mono);
    if (!loading || !outcome) return undefined;
    this.loading = undefined;
    if (outcome.result === undefined) return 'failed';
    this.ready?.attempt.abandon();
    this.ready = { ...loading, clip: outcome.result };
    return 'loaded';
  }

  /** Hands over audio that is right for this turn, if there is some. The caller discards the clip. */
  take(wanted: Wanted, mono: number): Ready | undefined {
    const { ready } = this;
    if (!ready || !this.suits(ready, wanted, mono)) return undefined;
    this.ready = undefined;
    return ready;
  }

  prepare(wanted: Wanted, mono: number): void {
    if (this.loading && isSameTurn(this.loading, wanted)) return;
    const { ready } = this;
    if (
      ready &&
      isSameTurn(ready, wanted) &&
      (hasSameWords(ready, wanted) || mono - ready.wordedAt < BETWEEN_REFETCHES)
    )
      return;
    this.loading?.attempt.abandon();
    const { voice } = this.host;
    const ask = { voice: wanted.voice, speed: wanted.speed, text: wanted.utterance.sentence.text };
    const attempt = new Attempt<string>(
      (reply) => voice.fetchClip(ask, reply),
      mono + VOICE_TIMEOUT,
      () => this.host.wake(),
      (clip) => voice.discardClip(clip),
    );
    this.loading = { ...wanted, wordedAt: mono, attempt };
  }

  /** Makes what has been fetched count as old. */
  age(): void {
    for (const fetched of [this.ready, this.loading]) if (fetched) fetched.wordedAt = -Infinity;
  }

  clear(): void {
    this.ready?.attempt.abandon();
    this.loading?.attempt.abandon();
    this.ready = this.loading = undefined;
  }

  private suits(ready: Ready, wanted: Wanted, mono: number): boolean {
    return (
      isSameTurn(ready, wanted) &&
      (hasSameWords(ready, wanted) || mono - ready.wordedAt < STILL_FRESH)
    );
  }
}

const isSameTurn = (a: Wanted, b: Wanted) =>
  a.turnId === b.turnId && a.voice === b.voice && a.speed === b.speed;
export const hasSameWords = (a: Wanted, b: Wanted): boolean =>
  a.utterance.sentence.text === b.utterance.sentence.text;
