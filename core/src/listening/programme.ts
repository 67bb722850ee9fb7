import { isSession, MINUTE, nextOpening } from '../calendar';
import type { StockKey } from '../model';
import { closedWords, notLiveWords } from '../phrasing';
import type { Rounds } from './rounds';
import type { Situation } from './situation';
import type { StatusQueue } from './statusQueue';

// Long enough for the closing print, and for whatever it triggers to be said.
const ON_AIR_AFTER_CLOSE = 3 * MINUTE;

/** Play and Stop against the market's sessions: when rounds run, and what is said when they cannot. */
export class Programme {
  playing = false;
  private hadSession = false;
  private closureTold = false;
  private marketTold?: string | undefined;
  private offAirAt = Infinity;

  constructor(
    private readonly situation: Situation,
    private readonly rounds: Rounds,
    private readonly statuses: StatusQueue,
  ) {}

  get onAir(): boolean {
    return this.playing && this.situation.mono < this.offAirAt;
  }

  play(only: StockKey | undefined): void {
    this.stop();
    this.playing = true;
    this.rounds.only = only;
  }

  stop(): void {
    this.playing = this.hadSession = this.closureTold = false;
    this.marketTold = this.rounds.only = undefined;
    this.offAirAt = Infinity;
    this.rounds.reset();
    this.statuses.withdraw('MARKET_CLOSED');
    this.statuses.withdraw('NOT_LIVE');
  }

  tick(): void {
    const { situation, rounds } = this;
    const { clock, phase } = situation;
    if (!this.playing || !clock) return;
    if (rounds.only && !situation.watched.has(rounds.only)) rounds.only = undefined;
    if (this.marketTold !== clock.marketId && !clock.live)
      this.statuses.announce('NOT_LIVE', () => notLiveWords(clock.feed));
    this.marketTold = clock.marketId;
    if (!isSession(phase)) return this.waitForSession();

    this.hadSession = true;
    this.closureTold = false;
    this.offAirAt = Infinity;
    this.statuses.withdraw('MARKET_CLOSED');
    const held =
      situation.offline || situation.feedStale || situation.paused || !!situation.silence;
    if (held) rounds.drop();
    rounds.tick(!held);
  }

  private waitForSession(): void {
    const { situation, hadSession } = this;
    this.rounds.reset();
    // The five minutes after the auction are no closure to someone who was listening to it.
    if (this.closureTold || (hadSession && situation.phase === 'matched')) return;
    this.closureTold = true;
    if (hadSession && situation.phase === 'closed')
      this.offAirAt = situation.mono + ON_AIR_AFTER_CLOSE;
    this.statuses.announce('MARKET_CLOSED', () =>
      closedWords(
        situation.phase,
        hadSession,
        situation.now,
        nextOpening(situation.now, situation.amendments),
      ),
    );
  }
}
