import { STATUS_WORDS, worded, type Phrase } from '../phrasing';
import type { Outcome, Turn } from './turn';

type FaultType = keyof typeof STATUS_WORDS;

function statusTurn(
  type: string,
  words: () => Phrase,
  begin: () => void,
  end?: (outcome: Outcome) => void,
): Turn {
  return {
    id: `status:${type}`,
    voice: type === 'CONNECTION_LOST' ? 'device' : undefined,
    word: (tongue) => ({
      sentence: { source: 'status', type, text: worded(words(), tongue) },
      begin,
      end,
    }),
  };
}

/** A fault is told once and its end once, and neither after it has ceased to be true. */
export class Fault {
  active = false;
  private told = false;

  constructor(
    private readonly onset: FaultType,
    private readonly recovery: FaultType,
  ) {}

  get isUntold(): boolean {
    return this.active !== this.told;
  }

  /** If the fault is over, its end is not announced. */
  passOverRecovery(): void {
    this.told &&= this.active;
  }

  turn(): Turn | undefined {
    if (!this.isUntold) return undefined;
    const { active } = this;
    const type = active ? this.onset : this.recovery;
    return statusTurn(
      type,
      () => STATUS_WORDS[type],
      () => (this.told = active),
      (outcome) => {
        if (outcome === 'interrupted') this.told = !active;
      },
    );
  }
}

const ANNOUNCEMENTS = ['CATCH_UP', 'NOT_LIVE', 'MARKET_CLOSED'] as const;
type Announcement = (typeof ANNOUNCEMENTS)[number];

/** What the app says about itself. Each type waits at most once. */
export class StatusQueue {
  readonly connection = new Fault('CONNECTION_LOST', 'CONNECTION_RESTORED');
  readonly feed = new Fault('FEED_STALE', 'FEED_RESUMED');
  private readonly announcements = new Map<Announcement, () => Phrase>();

  get slots(): number {
    return this.announcements.size + Number(this.connection.isUntold) + Number(this.feed.isUntold);
  }

  announce(type: Announcement, words: () => Phrase): void {
    this.announcements.set(type, words);
  }

  withdraw(type: Announcement): void {
    this.announcements.delete(type);
  }

  /** Under Mute or quiet hours, only what will still matter afterwards is kept. */
  silence(): void {
    this.withdraw('CATCH_UP');
    this.withdraw('MARKET_CLOSED');
    this.connection.passOverRecovery();
    this.feed.passOverRecovery();
  }

  turn(): Turn | undefined {
    for (const type of ANNOUNCEMENTS) {
      const words = this.announcements.get(type);
      if (words) return statusTurn(type, words, () => this.withdraw(type));
    }
    return this.connection.turn() ?? this.feed.turn();
  }
}
