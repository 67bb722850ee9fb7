import { AUCTION_MATCHES, MINUTE, startOfDay } from '@stock-voice-alert/core/calendar';
import { historyBefore, isIndex } from '@stock-voice-alert/core/market';
import type { MarketEvent, StockKey } from '@stock-voice-alert/core/model';
import type { MarketState } from '../feed/marketState';
import { IndexDay } from './indexDay';
import { judge, neverHeld, type LastHeld } from './judge';
import { limitUpStreak } from './limitUpCloses';
import { isPlaceholder, type Reading } from './reading';
import { RULES } from './rules';
import { Sectors } from './sectors';
import { SignalWatch } from './signalWatch';
import { StockDay } from './stockDay';
import { THRESHOLDS } from './thresholds';
import { stockEvent } from './wording';

/** Runs the rule table over one trading day. The next day starts with a new one. */
export class DayWatch {
  readonly sectors = new Sectors();
  readonly signals: SignalWatch;
  private readonly subjects = new Map<StockKey, { day: StockDay | IndexDay; lastHeld: LastHeld }>();

  constructor(
    private readonly market: MarketState,
    /** The market time at which the server began to watch. */
    private readonly since: number,
  ) {
    this.signals = new SignalWatch(market);
  }

  /** An `unseen` reading follows a start or a gap: it shows how things stand, and is no news. */
  observe(key: StockKey, now: Reading): { events: MarketEvent[]; unseen: boolean } {
    let subject = this.subjects.get(key);
    if (!subject && isPlaceholder(now)) return { events: [], unseen: false };
    const gap = now.clock - (subject?.day.now.clock ?? -Infinity);
    const unseen = gap > THRESHOLDS.longestGap && !this.isOpening(now);
    if (subject) {
      subject.day.advance(now, unseen);
    } else {
      subject = isIndex(now.quote)
        ? { day: new IndexDay(now), lastHeld: neverHeld(RULES.index) }
        : { day: new StockDay(now, unseen, this.streakOf(key)), lastHeld: neverHeld(RULES.stock) };
      this.subjects.set(key, subject);
    }
    const { day, lastHeld } = subject;
    if (day instanceof StockDay) this.sectors.note(key, now, unseen);
    const findings =
      day instanceof StockDay
        ? judge(RULES.stock, day, now, lastHeld)
        : judge(RULES.index, day, now, lastHeld);
    const events = unseen ? [] : findings.map((found) => stockEvent(now.quote, now.time, found));
    return { events, unseen };
  }

  /** The opening print is news by itself, to a server that was there before it. */
  private isOpening({ stage, clock, time }: Reading): boolean {
    return (
      stage !== 'auction' && clock <= MINUTE && this.since < startOfDay(time) + AUCTION_MATCHES
    );
  }

  private streakOf(key: StockKey): () => number {
    let streak: number | undefined;
    return () => {
      const { bars, clock } = this.market;
      const quote = this.subjects.get(key)?.day.now.quote;
      streak ??=
        quote && limitUpStreak(quote, historyBefore(quote, bars.of(key), clock.amendments).bars);
      return streak ?? 0;
    };
  }
}
