import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beijingIso } from '@stock-voice-alert/core/calendar';
import { parseStockId } from '@stock-voice-alert/core/market';
import type { FeedKind, Quote } from '@stock-voice-alert/core/model';
import { expect, onTestFinished } from 'vitest';
import { type AppOptions, buildApp } from './app';

export const FEED_TOKEN = 'test-feed-token';

/** A folder that is removed when the test ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'stock-voice-alert-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * The real app on a clock that moves only by `setTime` and `advance`. Call it inside a test: it
 * closes when the test ends, and a failure of background work fails the test.
 */
export async function testServer({
  at = '2026-03-02T10:00:00+08:00',
  feed = 'live',
  wholeMarket,
  env,
  dataDir = tempFolder(),
  ...options
}: Partial<AppOptions> & { at?: string; feed?: FeedKind; wholeMarket?: boolean } = {}) {
  const failures: unknown[] = [];
  const { app, context } = await buildApp({
    source: { feed, wholeMarket, startAt: Date.parse(at) },
    env: { FEED_TOKEN, ...env },
    dataDir,
    wallClock: () => 0,
    onError: (error) => failures.push(error),
    ...options,
  });
  onTestFinished(async () => {
    await app.close();
    expect(failures).toEqual([]);
  });
  const { market } = context;
  const quote = (code: string, fields: Partial<Quote>) =>
    ({ ...parseStockId(code), time: beijingIso(market.clock.now()), ...fields }) as Quote;

  return {
    app,
    context,
    market,
    dataDir,
    /** An ISO time, or `HH:MM[:SS]` on the market's current day. */
    setTime(time: string) {
      const iso = time.includes('T') ? time : `${market.clock.today()}T${time}+08:00`;
      market.clock.jumpTo(Date.parse(iso));
    },
    advance: (seconds: number) => market.clock.jumpTo(market.clock.now() + seconds * 1000),
    /** A quote stamped now. */
    quote,
    /** Ingests a quote stamped now. */
    trade: (code: string, fields: Partial<Quote>) => market.ingest([quote(code, fields)]),
    get: (url: string, headers = {}) => app.inject({ url, headers }),
    /** Posts to a feed route with the token. */
    push: (url: string, rows: unknown) =>
      app.inject({
        method: 'POST',
        url,
        headers: { authorization: `Bearer ${FEED_TOKEN}` },
        payload: rows as object,
      }),
  };
}
