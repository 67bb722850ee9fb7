import { setTimeout as sleep } from 'node:timers/promises';
import { beijingDate, DAY, HOUR, MINUTE, SECOND } from '@stock-voice-alert/core/calendar';
import { idOf } from '@stock-voice-alert/core/market';
import type { StockKey } from '@stock-voice-alert/core/model';
import { FeedFailure } from '../../http/replies';
import { TableError } from '../../tables/errors';
import { parseTable } from '../../tables/table';
import type { MarketState } from '../marketState';
import type { Endpoint } from './config';
import { download } from './download';
import type { Job } from './job';

/** Covers every bar that is served, so that adjusted ones are all replaced on one scale. */
const HISTORY = 800 * DAY;

function addressOf({ url }: Endpoint, key: StockKey | undefined, now: number): string {
  const { code = '', market = '' } = key ? idOf(key) : {};
  const compact = (instant: number) => beijingDate(instant).replaceAll('-', '');
  return url
    .replaceAll('{code}', code)
    .replaceAll('{market}', market.toLowerCase())
    .replaceAll('{MARKET}', market)
    .replaceAll('{from}', compact(now - HISTORY))
    .replaceAll('{today}', compact(now));
}

/** One failure may be one stock's. From the second in a row the pause doubles, up to a ceiling. */
export function pauseAfter(failures: number, everySeconds: number, retryAfter = 0): number {
  const usual = everySeconds * SECOND;
  // An address that is asked once an hour is tried again sooner than that.
  const first = failures > 0 ? Math.min(usual, 5 * MINUTE) : usual;
  const ceiling = failures > 0 ? Math.max(MINUTE, 8 * first) : usual;
  const backedOff = Math.min(first * 2 ** Math.max(failures - 1, 0), ceiling);
  return Math.max(backedOff, Math.min(retryAfter, HOUR));
}

/** Asks one address, one request at a time, until it is stopped. It never rejects. */
export async function poll(endpoint: Endpoint, job: Job, market: MarketState, stop: AbortSignal) {
  const { name, everySeconds } = endpoint;
  let failures = 0;
  while (!stop.aborted) {
    let pause = Math.min(everySeconds * SECOND, SECOND);
    let subject = '';
    try {
      const errand = job();
      if (errand) {
        subject = errand.key ? `${errand.key}: ` : '';
        const text = await download(
          addressOf(endpoint, errand.key, market.clock.now()),
          endpoint,
          stop,
        );
        const problems = errand.take(/^\s*\[\s*\]\s*$/.test(text) ? undefined : parseTable(text));
        const [first] = problems;
        if (first) {
          market.health.failed(
            name,
            `${subject}Rows left out: ${problems.length}. Row ${first.row}: ${first.message}.`,
          );
        }
        market.health.delivered(name);
        failures = 0;
        pause = pauseAfter(failures, everySeconds);
      }
    } catch (error) {
      if (stop.aborted) return;
      const expected = error instanceof FeedFailure || error instanceof TableError;
      if (!expected) process.emitWarning(error as Error);
      market.health.failed(
        name,
        subject + (expected ? error.message : 'The server failed to take its reply.'),
      );
      pause = pauseAfter(
        ++failures,
        everySeconds,
        error instanceof FeedFailure ? error.retryAfter : 0,
      );
    }
    await sleep(pause, undefined, { signal: stop }).catch(() => undefined);
  }
}
