import { setMaxListeners } from 'node:events';
import { MINUTE } from '@stock-voice-alert/core/calendar';
import type { StockKey } from '@stock-voice-alert/core/model';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import type { Env } from '../../settings';
import type { Source } from '../source';
import { barJob } from './barJob';
import { type Endpoint, readEndpoints } from './config';
import { newsJob } from './newsJob';
import { poll } from './poller';
import { SnapshotJobs } from './snapshotJobs';

/** A listener asks at least every 8 s, so this outlasts a tunnel or a lift. */
const WATCHED_FOR = 2 * MINUTE;
const MAX_WATCHED = 1000;

/** Polls the addresses that the operator lists in `GATEWAY_FILE`. */
export async function gatewaySource(options: {
  startAt?: number | undefined;
  env: Env;
}): Promise<Source> {
  const { startAt, env } = options;
  const endpoints = await readEndpoints(env);
  const asked = new LRUCache<StockKey, true>({ max: MAX_WATCHED, ttl: WATCHED_FOR });
  const stop = new AbortController();
  setMaxListeners(endpoints.length + 1, stop.signal);
  let polling: Promise<void>[] = [];

  function pollAll(context: ServerContext) {
    const { market } = context;
    // Anyone may ask for any code, but only a listed stock is passed on to the gateway.
    const watched = () => [...asked.keys()].filter((key) => market.stocks.get(key));
    const snapshots = new SnapshotJobs(market, watched);
    const jobFor = (endpoint: Endpoint) => {
      if (endpoint.gives === 'news') return newsJob(endpoint, context);
      return endpoint.gives === 'bars'
        ? barJob(endpoint, market, watched)
        : snapshots.job(endpoint);
    };
    polling = endpoints.map((endpoint) => {
      market.health.expect(endpoint.name);
      return poll(endpoint, jobFor(endpoint), market, stop.signal);
    });
  }

  return {
    feed: startAt === undefined ? 'live' : 'rehearsal',
    startAt,
    asked: (keys) => keys.forEach((key) => asked.set(key, true)),
    start: pollAll,
    async stop() {
      stop.abort();
      await Promise.all(polling);
    },
  };
}
