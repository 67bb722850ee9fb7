import { isSession, MINUTE } from '../calendar';
import type { Quote } from '../model';
import type { Situation } from './situation';
import type { StatusQueue } from './statusQueue';

const STALE_AFTER = MINUTE;

/** Notices a lost connection and a feed that has stopped, so that silence never hides them. */
export class FaultWatch {
  private newestQuote = -Infinity;
  private advancedAt = Infinity;

  constructor(
    private readonly situation: Situation,
    private readonly statuses: StatusQueue,
  ) {}

  forgetPrices(): void {
    this.newestQuote = -Infinity;
  }

  /** A thinly traded stock may rest for minutes, so any stock's quote shows that the feed is alive. */
  noteQuotes(quotes: readonly Quote[]): void {
    const { situation } = this;
    const times = [situation.clock?.feedTime, ...quotes.map(({ time }) => time)];
    const newest = Math.max(
      ...times.map((time) =>
        time ? Math.min(Date.parse(time), situation.now + MINUTE) : -Infinity,
      ),
    );
    if (newest <= this.newestQuote) return;
    this.newestQuote = newest;
    this.advancedAt = situation.mono;
    situation.feedStale = false;
  }

  tick(playing: boolean): void {
    const { situation, statuses } = this;
    const { mono, phase, offline, clock } = situation;
    const hasAlerts = situation.alertsByStock.size > 0;
    const counting =
      phase === 'continuous' && !offline && !!clock && (hasAlerts || situation.quotes.size > 0);
    if (!counting || this.advancedAt > mono) this.advancedAt = mono;
    if (mono - this.advancedAt >= STALE_AFTER) situation.feedStale = true;
    if (!isSession(phase)) situation.feedStale = false;

    statuses.feed.active = situation.feedStale;
    if (!isSession(phase)) statuses.feed.passOverRecovery();
    // Someone who has only just opened the app, with nothing at stake, is told by the banner.
    statuses.connection.active =
      offline && (!!clock || playing || hasAlerts || statuses.connection.active);
  }
}
