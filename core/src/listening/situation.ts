import { isQuiet, NO_AMENDMENTS, phaseAt, SECOND } from '../calendar';
import { idOf, isTradeOfToday, keyOf } from '../market';
import type {
  Alert,
  Amendments,
  Channel,
  ChannelSetting,
  MarketClock,
  Phase,
  Quote,
  ServedQuote,
  StockKey,
  Tongue,
} from '../model';
import { tongueOf, type Named } from '../phrasing';
import type { Host, PauseCause, Setup, Watched } from './host';

// A reply that was slow to arrive must not turn the clock back across a session's edge.
const IGNORED_SETBACK = 2 * SECOND;

/** What every part of the engine reads: the time, the user's set-up, the quotes and the switches. */
export class Situation {
  /** Monotonic milliseconds, as of this tick. */
  mono = 0;
  /** Market time, as of this tick. */
  now = 0;
  phase: Phase = 'closed';
  clock?: MarketClock;
  readonly quotes = new Map<StockKey, ServedQuote>();
  offline = false;
  feedStale = false;
  muted = false;
  quiet = false;
  readonly pauses = new Set<PauseCause>();

  watched = new Map<StockKey, Watched>();
  /** Active alerts only. */
  alertsByStock = new Map<StockKey, Alert[]>();
  /** The watchlist, and any other stock that has an active alert. */
  keys: StockKey[] = [];
  private anchor = { mono: 0, time: 0 };

  constructor(
    private readonly host: Host,
    public setup: Setup,
    public clockOffset: number,
  ) {
    this.configure(setup);
    this.advance(0);
  }

  configure(setup: Setup): void {
    this.setup = setup;
    this.watched = new Map(setup.watchlist.map((stock) => [keyOf(stock), stock]));
    this.alertsByStock = new Map();
    for (const alert of setup.alerts) {
      if (alert.state !== 'ACTIVE') continue;
      this.alertsByStock.set(keyOf(alert), [
        ...(this.alertsByStock.get(keyOf(alert)) ?? []),
        alert,
      ]);
    }
    this.keys = [...new Set([...this.watched.keys(), ...this.alertsByStock.keys()])];
  }

  /** Carries the server's clock forward. */
  advance(mono: number): void {
    this.mono = mono;
    this.now = this.clock
      ? Math.round(this.anchor.time + (mono - this.anchor.mono) * this.clock.rate)
      : this.host.wallClock() + this.clockOffset;
    this.phase = phaseAt(this.now, this.amendments);
    const { broadcast } = this.setup.settings;
    this.quiet = !!broadcast.quietStart && isQuiet(broadcast, this.host.localMinute());
  }

  setClock(clock: MarketClock): void {
    const time = Date.parse(clock.time);
    const slightlyBehind =
      clock.marketId === this.clock?.marketId &&
      time < this.now &&
      this.now - time < IGNORED_SETBACK * clock.rate;
    this.anchor = { mono: this.mono, time: slightlyBehind ? this.now : time };
    this.clock = clock;
    this.clockOffset = time - this.host.wallClock();
    this.advance(this.mono);
  }

  get amendments(): Amendments {
    return this.clock?.amendments ?? NO_AMENDMENTS;
  }

  /** The chosen voice's tongue. */
  get tongue(): Tongue {
    return tongueOf(this.setup.settings.broadcast.voiceId, this.setup.language);
  }

  /** Why alerts and events are only logged at present. */
  get silence(): 'muted' | 'quietHours' | undefined {
    if (this.muted) return 'muted';
    return this.quiet ? 'quietHours' : undefined;
  }

  get paused(): boolean {
    return this.pauses.size > 0;
  }

  /** The channel's setting, if it is switched on. */
  channel(channel: Channel): ChannelSetting | undefined {
    return this.setup.settings.channels.find(
      (setting) => setting.channel === channel && setting.enabled,
    );
  }

  named(key: StockKey, knownAs?: string): Named {
    return this.watched.get(key) ?? { ...idOf(key), name: knownAs ?? this.quotes.get(key)?.name };
  }

  /** The quote, if it may be called the value now. */
  currentQuote(key: StockKey): Quote | undefined {
    const quote = this.offline || this.feedStale ? undefined : this.quotes.get(key);
    return quote && isTradeOfToday(quote, this.now) ? quote : undefined;
  }
}
