import { setTimeout as sleep } from 'node:timers/promises';
import { beijingIso, MINUTE } from '@stock-voice-alert/core/calendar';
import type { NewsItem, NewsKind } from '@stock-voice-alert/core/model';
import type { MarketState } from '../feed/marketState';
import { FeedFailure } from '../http/replies';
import { type Download, download } from './download';
import { itemId } from './itemId';
import type { NewsStore } from './newsStore';
import type { FeedEntry } from './syndication';

const LONGEST_BACKOFF = 15 * MINUTE;
/** A stamp further ahead than this is in the wrong zone, and says nothing of the entry's age. */
const CLOCK_SKEW = 5 * MINUTE;
/** Old enough that no phone reads it aloud. */
const BACKLOG_AGE = 10 * MINUTE;

export interface SubscriptionOptions {
  kind: NewsKind;
  address: string;
  /** What `/health` calls it. */
  name: string;
  /** Both in milliseconds. */
  every: number;
  timeout: number;
}

/** The wait before the next request: doubled for each failure in a row. */
export const nextWait = (every: number, failures: number, retryAfter = 0): number =>
  Math.max(every, Math.min(Math.max(every * 2 ** failures, retryAfter), LONGEST_BACKOFF));

/** One RSS or Atom address, polled for one kind of news. */
export class Subscription {
  private readonly key: string;
  private conditions: Download['unlessUnchanged'] = {};
  private isCaughtUp = false;

  constructor(
    private readonly options: SubscriptionOptions,
    private readonly market: MarketState,
    private readonly store: NewsStore,
  ) {
    this.key = itemId(options.kind, options.address);
    market.health.expect(options.name);
  }

  /** Polls until the signal aborts. */
  async follow(stop: AbortSignal): Promise<void> {
    const { name, every } = this.options;
    for (let failures = 0; !stop.aborted;) {
      let retryAfter = 0;
      try {
        await this.poll(stop);
        this.market.health.delivered(name);
        failures = 0;
      } catch (error) {
        const failure =
          error instanceof FeedFailure ? error : new FeedFailure('It could not be reached');
        this.market.health.failed(name, failure.message);
        retryAfter = failure.retryAfter;
        failures++;
      }
      await sleep(nextWait(every, failures, retryAfter), undefined, { signal: stop }).catch(
        () => undefined,
      );
    }
  }

  private async poll(stop: AbortSignal): Promise<void> {
    const fetched = await this.fetch(stop);
    if (!fetched) return;
    // The parser is slow to load, and most servers follow no feed.
    const { parseEntries } = await import('./syndication');
    let entries: FeedEntry[];
    try {
      entries = parseEntries(fetched.document);
    } catch {
      throw new FeedFailure('It is not RSS or Atom');
    }
    this.store.addUnseen(
      this.key,
      entries.map((entry) => this.itemOf(entry)),
    );
    this.conditions = fetched.unlessUnchanged;
    this.isCaughtUp = true;
  }

  private async fetch(stop: AbortSignal): Promise<Download | undefined> {
    const { address, timeout } = this.options;
    const deadline = AbortSignal.timeout(timeout);
    try {
      return await download(address, this.conditions, AbortSignal.any([stop, deadline]));
    } catch (error) {
      this.isCaughtUp = false;
      throw deadline.aborted ? new FeedFailure(`It gave no whole answer in ${timeout} ms`) : error;
    }
  }

  /** An entry keeps its age on a simulated clock. One of unknown age is new only if just added. */
  private itemOf({ guid, title, body, published }: FeedEntry): NewsItem {
    const { clock } = this.market;
    const stated = published === undefined ? -Infinity : Date.now() - published;
    const age = stated > -CLOCK_SKEW ? Math.max(stated, 0) : this.isCaughtUp ? 0 : BACKLOG_AGE;
    const time = beijingIso(Math.round((clock.now() - age) / 1000) * 1000);
    return { id: itemId(this.key, guid), kind: this.options.kind, time, title, body };
  }
}
