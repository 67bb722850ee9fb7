import { keyOf } from '@stock-voice-alert/core/market';
import type { MarketClock, ServedQuote } from '@stock-voice-alert/core/model';
import type { AppStore } from '../../store/store';
import { marketSeen } from './lastSeenSlice';
import { cachedQuote, cacheQuotes, forgetMarket } from './marketCache';

const KEEP_EVERY_MS = 30_000;

/** Keeps the query cache to one market's prices, and the last of them on the disk. */
export class MarketKeeper {
  private clock?: MarketClock;
  private keptAt = -Infinity;
  private unkept = false;

  constructor(private readonly store: AppStore) {
    const { clock, quotes } = store.getState().lastSeen;
    this.clock = clock;
    cacheQuotes(quotes);
  }

  see(clock: MarketClock, quotes: readonly ServedQuote[]): void {
    if (this.clock && this.clock.marketId !== clock.marketId) this.forget();
    this.clock = clock;
    const newStock = quotes.some((quote) => !cachedQuote(keyOf(quote)));
    cacheQuotes(quotes);
    this.unkept ||= quotes.length > 0;
    if (newStock || performance.now() - this.keptAt >= KEEP_EVERY_MS) this.keep();
  }

  keep(): void {
    if (!this.unkept) return;
    this.unkept = false;
    this.keptAt = performance.now();
    const quotes = this.store
      .getState()
      .watchlist.flatMap((item) => cachedQuote(keyOf(item)) ?? []);
    this.store.dispatch(marketSeen({ clock: this.clock, quotes }));
    void this.store.disk.flush();
  }

  forget(): void {
    this.clock = undefined;
    forgetMarket();
    this.store.dispatch(marketSeen({ quotes: [] }));
  }
}
