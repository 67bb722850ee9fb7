import { keyOf } from '../market';
import type { MarketClock, ServedEvent, ServedNews, ServedQuote } from '../model';
import type { Cancel, EventsAsk, Host, Reply } from './host';
import { HOLD_SECONDS, Poller } from './poller';
import type { Situation } from './situation';

const FAILURES_UNTIL_OFFLINE = 2;

/** A list that the server appends to, followed from the last `seq` seen. */
class Follower<T extends { seq: number }> {
  readonly poller: Poller<T[]>;
  since?: number;
  private newestWhenAsked = 0;

  constructor(wake: () => void) {
    this.poller = new Poller(wake);
  }

  take(mono: number): T[] {
    const reply = this.poller.take(mono);
    if (!reply) return [];
    const since = this.since ?? -1;
    const fresh = reply.filter(({ seq }) => seq > since);
    if (fresh.length === 0 && this.since !== undefined) this.poller.rest();
    // An empty reply shows that nothing matched up to there, so a changed filter brings no backlog.
    const reached = fresh.length > 0 ? fresh.map(({ seq }) => seq) : [this.newestWhenAsked];
    this.since = Math.max(since, ...reached);
    return fresh;
  }

  ask(mono: number, clock: MarketClock, call: (reply: Reply<T[]>) => Cancel): void {
    if (!this.poller.isDue(mono)) return;
    this.newestWhenAsked = clock.seq;
    this.poller.ask(mono, call);
  }

  reset(): void {
    this.poller.restart();
    this.since = undefined;
  }
}

export interface Arrivals {
  /** The server's clock is that of another market than before, or the first to arrive. */
  newMarket: boolean;
  quotes: ServedQuote[];
  events: ServedEvent[];
  news: ServedNews[];
}

/** The three held requests. The one for quotes is the heartbeat: it decides online and offline. */
export class FeedLink {
  private readonly quotes: Poller<{ clock: MarketClock; quotes: ServedQuote[] }>;
  private readonly events: Follower<ServedEvent>;
  private readonly news: Follower<ServedNews>;
  private quotesSince?: number;
  /** News up to here was there before the app opened. */
  private backlogUntil = 0;
  private askedKeys = '';
  private eventsFilter: Omit<EventsAsk, 'since' | 'wait'> = {
    channels: [],
    keys: [],
    wholeMarket: [],
  };

  constructor(
    private readonly host: Host,
    private readonly situation: Situation,
  ) {
    const wake = () => host.wake();
    this.quotes = new Poller(wake);
    this.events = new Follower(wake);
    this.news = new Follower(wake);
    this.configure();
  }

  /** Every stock's latest quote is in, and the last request succeeded. */
  get settled(): boolean {
    return this.quotesSince !== undefined;
  }

  configure(): void {
    const { keys, watched, setup } = this.situation;
    const askedKeys = [...keys].sort().join();
    if (askedKeys !== this.askedKeys) {
      this.askedKeys = askedKeys;
      this.quotesSince = undefined;
      this.quotes.restart();
      for (const key of this.situation.quotes.keys())
        if (!keys.includes(key)) this.situation.quotes.delete(key);
    }
    const enabled = setup.settings.channels.filter((setting) => setting.enabled);
    const filter = {
      channels: enabled.map(({ channel }) => channel),
      keys: [...watched.keys()].sort(),
      // Sector events name no stock, so the app matches them to the watchlist itself.
      wholeMarket: enabled
        .filter(({ scope, channel }) => scope === 'MARKET' || channel === 'SECTOR')
        .map(({ channel }) => channel),
    };
    if (JSON.stringify(filter) === JSON.stringify(this.eventsFilter)) return;
    this.eventsFilter = filter;
    if (filter.channels.length === 0) this.events.reset();
    else this.events.poller.restart();
  }

  receive(): Arrivals {
    const { situation } = this;
    const { newMarket, quotes } = this.receiveQuotes();
    situation.offline = this.quotes.failures >= FAILURES_UNTIL_OFFLINE;
    return {
      newMarket,
      quotes,
      events: this.events.take(situation.mono),
      news: this.news.take(situation.mono).filter(({ seq }) => seq > this.backlogUntil),
    };
  }

  ask(): void {
    const { feed } = this.host;
    const { mono, clock, keys } = this.situation;
    if (this.quotes.isDue(mono)) {
      const since = this.quotesSince;
      const wait = since === undefined ? 0 : HOLD_SECONDS;
      this.quotes.ask(mono, (reply) => feed.quotes({ keys, since, wait }, reply));
    }
    // After a failure the server may be another, so its clock is read first.
    if (!clock || this.quotes.failures > 0) return;
    if (this.eventsFilter.channels.length > 0) {
      const since = (this.events.since ??= clock.seq);
      this.events.ask(mono, clock, (reply) =>
        feed.events({ ...this.eventsFilter, since, wait: HOLD_SECONDS }, reply),
      );
    }
    const { since } = this.news;
    this.news.ask(mono, clock, (reply) =>
      feed.news({ since, wait: since === undefined ? 0 : HOLD_SECONDS }, reply),
    );
  }

  /** Asks again at once, as when the network or the server's address has changed. */
  restart(): void {
    this.quotesSince = undefined;
    for (const poller of [this.quotes, this.events.poller, this.news.poller]) poller.restart();
  }

  private receiveQuotes(): Pick<Arrivals, 'newMarket' | 'quotes'> {
    const { situation } = this;
    const wasFailing = this.quotes.failures > 0;
    const reply = this.quotes.take(situation.mono);
    if (this.quotes.failures > 0) this.quotesSince = undefined;
    if (!reply) return { newMarket: false, quotes: [] };

    const { clock } = reply;
    const newMarket = clock.marketId !== situation.clock?.marketId;
    const wasSnapshot = this.quotesSince === undefined;
    situation.setClock(clock);
    if (newMarket) {
      situation.quotes.clear();
      this.events.reset();
      this.news.reset();
      this.backlogUntil = clock.seq;
    } else if (wasFailing) {
      this.events.poller.restart();
      this.news.poller.restart();
    }

    const quotes = reply.quotes.filter(
      (quote) => quote.seq > (situation.quotes.get(keyOf(quote))?.seq ?? -1),
    );
    for (const quote of quotes) situation.quotes.set(keyOf(quote), quote);
    if (quotes.length === 0 && !wasSnapshot && !newMarket) this.quotes.rest();
    this.quotesSince = newMarket && !wasSnapshot ? undefined : clock.seq;
    return { newMarket, quotes };
  }
}
