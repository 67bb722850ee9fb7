import { join } from 'node:path';
import type { MarketEvent, NewsItem } from '@stock-voice-alert/core/model';
import type { FastifyInstance, FastifyBaseLogger, RawServerDefault } from 'fastify';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { Journal } from './feed/journal';
import { Keeper } from './feed/keeper';
import { MarketState } from './feed/marketState';
import type { Source } from './feed/source';
import type { Env } from './settings';

export interface ServerContext {
  source: Source;
  market: MarketState;
  events: Journal<MarketEvent>;
  news: Journal<NewsItem>;
  dataDir: string;
  /** The folder for this kind of feed, so that simulated and live data never mix. */
  feedDir: string;
  env: Env;
  /** Resolves once the names and bars that were added so far are on disk. */
  saveMarket(): Promise<void>;
  /** Things that the operator should mend, by topic. `/health` lists them. */
  warnings: Map<string, string>;
}

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One area of the server, in a Fastify scope of its own. It stops its work in `onClose`. */
export type Service = (app: App, context: ServerContext) => void | Promise<void>;

export interface ContextOptions {
  source: Source;
  dataDir: string;
  env: Env;
  /** The real time. A constant gives a clock that moves only by `jumpTo`. */
  wallClock?: () => number;
  onError: (error: unknown) => void;
}

const EVENTS_FOR_EACH_CHANNEL = 5000;
const NEWS_OF_EACH_KIND = 300;
const CLOCK_CHECK_MS = 200;
const SYNC_MS = 1000;
const SAVE_QUOTES_MS = 5 * 60_000;

/** Opens the market state and its journals, and keeps them ticking and saved until `close`. */
export function openContext({ source, dataDir, env, wallClock, onError }: ContextOptions) {
  const { feed, startAt, rate, wholeMarket } = source;
  const keeper = new Keeper(dataDir, feed);
  const { archives } = keeper;
  const market = new MarketState({
    feed,
    startAt,
    rate,
    wholeMarket,
    wallClock,
    archives,
    onError,
  });
  keeper.restoreQuotes(market);
  const shared = { sequence: market.sequence, onError };
  const context: ServerContext = {
    source,
    market,
    events: new Journal<MarketEvent>({
      ...shared,
      capacity: EVENTS_FOR_EACH_CHANNEL,
      groupOf: (event) => event.channel,
    }),
    news: new Journal<NewsItem>({
      ...shared,
      capacity: NEWS_OF_EACH_KIND,
      groupOf: (item) => item.kind,
    }),
    dataDir,
    feedDir: join(dataDir, feed),
    env,
    saveMarket: () => keeper.sync(market),
    warnings: new Map(),
  };
  // A full disk fails again every second. The log has it once, and `/health` until it is mended.
  const sync = () =>
    keeper.sync(market).then(
      () => context.warnings.delete('saving'),
      (error: unknown) => {
        if (!context.warnings.has('saving')) onError(error);
        context.warnings.set('saving', 'Names and bars cannot be saved. The log has the cause.');
      },
    );
  const timers = [
    setInterval(() => market.clock.tick(), CLOCK_CHECK_MS),
    setInterval(() => void sync(), SYNC_MS),
    setInterval(() => void keeper.saveQuotes(market).catch(onError), SAVE_QUOTES_MS),
  ].map((timer) => timer.unref());

  async function close() {
    timers.forEach(clearInterval);
    await Promise.all([keeper.sync(market), keeper.saveQuotes(market)]);
  }
  return { context, close };
}
