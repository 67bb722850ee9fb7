import type { Direction, Tongue, VoiceId } from '../model';
import type { Turn } from './turn';

export interface SayOptions {
  voice?: VoiceId;
  speed?: number;
  tone?: Direction;
}

/** What the user asked to hear. A new request replaces what is left of the last. */
export class RequestQueue {
  private turns: Turn[] = [];
  private made = 0;

  say(texts: readonly string[], tongue: Tongue, { voice, speed, tone }: SayOptions): void {
    this.replace(
      texts.map((text, index) => ({
        voice,
        speed,
        word: () => ({
          tongue,
          sentence: { source: 'request', text, tone: index === 0 ? tone : undefined },
        }),
      })),
    );
  }

  /** Says a turn again, worded afresh, without touching the queue that it came from. */
  repeat(turn: Turn): void {
    const word: Turn['word'] = (wanted) => {
      const { sentence, tongue } = turn.word(wanted);
      return { tongue, sentence: { ...sentence, source: 'request' } };
    };
    this.replace([{ voice: turn.voice, speed: turn.speed, word }]);
  }

  clear(): void {
    this.turns = [];
  }

  turn(): Turn | undefined {
    return this.turns[0];
  }

  private replace(turns: readonly Omit<Turn, 'id'>[]): void {
    this.turns = turns.map((turn) => ({
      ...turn,
      id: `request:${++this.made}`,
      word: (tongue) => ({ ...turn.word(tongue), begin: () => this.turns.shift() }),
    }));
  }
}
