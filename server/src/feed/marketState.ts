import { isDeepStrictEqual } from 'node:util';
import {
  beijingIso,
  CLOSING_AUCTION_OPENS,
  dayNumber,
  hm,
  isTradingDay,
  MARKET_CLOSES,
  MINUTE,
  startOfDay,
  DAY,
  timeOfDay,
} from '@stock-voice-alert/core/calendar';
import { hasTraded, keyOf, toMills } from '@stock-voice-alert/core/market';
import type { MarketClock, Quote, ServedQuote, StockKey } from '@stock-voice-alert/core/model';
import type { Archive } from './archive';
import { BarStore } from './barStore';
import { barOf } from './dailyBars';
import { Directory } from './directory';
import { type ClockOptions, MarketTime } from './marketTime';
import { completed, impossibility } from './quoteRules';
import { Sequence } from './sequence';
import { SourceHealth } from './sourceHealth';
import { Topic, type Unsubscribe } from './topic';
import { UsualVolumes } from './usualVolumes';

export interface QuoteUpdate {
  key: StockKey;
  quote: ServedQuote;
  /** `quote.time` as an instant. */
  stamped: number;
  /** The quote that it replaces, which may be of an earlier day. */
  previous: ServedQuote | undefined;
}

type Stamped = Pick<QuoteUpdate, 'quote' | 'stamped'>;

export interface Rejection {
  /** The row's place in the list, from 0. */
  index: number;
  message: string;
}

export interface IngestResult {
  accepted: number;
  /** Rows that are older than the stock's latest quote, or the same. */
  stale: number;
  rejected: Rejection[];
}

export interface MarketOptions extends ClockOptions {
  /** Whether counts and rankings over the quoted stocks speak for the market. */
  wholeMarket?: boolean;
  /** Where names and bars are read from. A later archive wins. */
  archives?: readonly Archive[];
  onError?: (error: unknown) => void;
}

/** No other feed quotes this many stocks at once. */
const WHOLE_MARKET_FROM = 3000;
const BAR_FILES_IN_A_TURN = 10;
/** The end of after-hours trading. Later, some feeds clear their figures for the next day. */
const LAST_TRADE_BEFORE = hm(15, 31);
const CLOCK_SKEW = 5 * MINUTE;

const rethrow = (error: unknown) => {
  throw error;
};

/** The one picture of the market that every source writes to and every feature reads. */
export class MarketState {
  readonly clock: MarketTime;
  readonly stocks = new Directory();
  readonly bars: BarStore;
  readonly sequence = new Sequence();
  readonly health = new SourceHealth();

  private readonly latest = new Map<StockKey, Stamped>();
  private readonly batches: Topic<readonly QuoteUpdate[]>;
  private readonly usualVolumes: UsualVolumes;
  private feedTime: number | undefined;

  constructor(private readonly options: MarketOptions) {
    const { archives = [], onError = rethrow } = options;
    this.clock = new MarketTime(options, onError);
    this.bars = new BarStore(this.clock, archives);
    const readsInATurn = archives.length > 0 ? BAR_FILES_IN_A_TURN : Infinity;
    this.usualVolumes = new UsualVolumes(this.bars, this.clock, readsInATurn, onError);
    this.batches = new Topic(onError);
    this.stocks.load(archives);
  }

  get wholeMarket(): boolean {
    return this.options.wholeMarket ?? this.latest.size >= WHOLE_MARKET_FROM;
  }

  /** The latest quote, which may be of an earlier day. It is never changed afterwards. */
  quote(key: StockKey): ServedQuote | undefined {
    return this.latest.get(key)?.quote;
  }

  quotes(): ServedQuote[] {
    return Array.from(this.latest.values(), ({ quote }) => quote);
  }

  /** Called once for each batch, after the state has taken all of it. */
  onQuotes(subscriber: (batch: readonly QuoteUpdate[]) => void): Unsubscribe {
    return this.batches.subscribe(subscriber);
  }

  describeClock(): MarketClock {
    const feedTime = this.feedTime === undefined ? undefined : beijingIso(this.feedTime);
    return { ...this.clock.describe(), seq: this.sequence.last, feedTime };
  }

  /** Takes a feed's snapshots, and derives the fields that follow from them. */
  ingest(quotes: readonly Quote[]): IngestResult {
    this.clock.tick();
    const now = this.clock.now();
    // A stamp from the future would shut out every true quote until then.
    const horizon = this.clock.feed === 'live' ? now + CLOCK_SKEW : startOfDay(now) + DAY;
    const seq = this.sequence.next();
    const batch: QuoteUpdate[] = [];
    const rejected: Rejection[] = [];
    quotes.forEach((given, index) => {
      const stamped = Date.parse(given.time);
      const message =
        stamped < horizon
          ? impossibility(given)
          : `time ${given.time} is ahead of the market clock, ${beijingIso(now)}`;
      if (message) return void rejected.push({ index, message });
      const key = keyOf(given);
      const last = this.latest.get(key);
      if (last && stamped < last.stamped) return;
      const sameDay = last && dayNumber(last.stamped) === dayNumber(stamped);
      if (last && !sameDay) this.closeLate(key, last, given);
      const quote = completed(given, stamped, seq, {
        listing: this.stocks.add(given, key),
        earlier: sameDay ? last.quote : undefined,
        usualVolume:
          given.volumeRatio === undefined && dayNumber(stamped) === dayNumber(now)
            ? this.usualVolumes.of(key)
            : undefined,
      });
      if (last?.stamped === stamped && isDeepStrictEqual(quote, { ...last.quote, seq })) return;
      if (timeOfDay(stamped) >= MARKET_CLOSES)
        this.closeDay(key, { quote, stamped }, sameDay ? last : undefined);
      batch.push(this.store(key, quote, stamped));
    });
    if (batch.length > 0) this.batches.publish(batch);
    const stale = quotes.length - batch.length - rejected.length;
    return { accepted: batch.length, stale, rejected };
  }

  /** Takes quotes exactly as they are: a script's, or those kept from before a restart. */
  publish(quotes: readonly Quote[]): void {
    this.clock.tick();
    const seq = this.sequence.next();
    const batch = quotes.map((quote) => {
      this.stocks.add(quote);
      return this.store(keyOf(quote), { ...quote, seq }, Date.parse(quote.time));
    });
    if (batch.length > 0) this.batches.publish(batch);
  }

  private store(key: StockKey, quote: ServedQuote, stamped: number): QuoteUpdate {
    const previous = this.quote(key);
    this.latest.set(key, { quote, stamped });
    this.feedTime = Math.max(this.feedTime ?? 0, stamped);
    return { key, quote, stamped, previous };
  }

  private closeDay(key: StockKey, { quote, stamped }: Stamped, earlier?: Stamped): void {
    const bar = isTradingDay(stamped, this.clock.amendments) ? barOf(quote) : undefined;
    if (!bar) return;
    const recorded = earlier && timeOfDay(earlier.stamped) >= MARKET_CLOSES;
    if (recorded && isDeepStrictEqual(bar, barOf(earlier.quote))) return;
    // A quote with no trades marks a suspension only where nothing says otherwise.
    const isDay =
      hasTraded(quote) ||
      (timeOfDay(stamped) < LAST_TRADE_BEFORE &&
        !(earlier && hasTraded(earlier.quote)) &&
        this.bars.of(key).at(-1)?.date !== bar.date);
    if (isDay) this.bars.add(key, [bar]);
  }

  /**
   * A day with no closing print gets its bar only once the next day's previous close confirms it.
   * A wrong close would look like a dividend, and rescale the stock's whole history.
   */
  private closeLate(key: StockKey, last: Stamped, next: Quote): void {
    const time = timeOfDay(last.stamped);
    const nearTheBell = time >= CLOSING_AUCTION_OPENS - 5 * MINUTE && time < MARKET_CLOSES;
    if (nearTheBell && toMills(next.prevClose ?? 0) === toMills(last.quote.price)) {
      this.closeDay(key, last);
    }
  }
}
