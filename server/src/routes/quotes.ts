import {
  MARKET_CLOCK_HEADER,
  servedQuoteSchema,
  type StockKey,
} from '@stock-voice-alert/core/model';
import { z } from 'zod';
import type { Service } from '../context';
import { quoteTexts } from '../feed/quoteTexts';
import { isAfter } from '../feed/sequence';
import { WaitingRoom } from '../feed/waitingRoom';
import { errorSchema } from '../http/errors';
import { hangUpSignal, heldQuerySchema, stockKeysQuery } from '../http/queries';

const schema = {
  summary: 'The latest quotes, in the order asked. A stock with no quote is left out',
  description: 'The `Market-Clock` header of the reply holds the body of `GET /clock`.',
  tags: ['market'],
  querystring: heldQuerySchema.extend({
    codes: stockKeysQuery,
    full: z.stringbool().default(false).describe('Adds the order book and the float'),
    changes: z
      .stringbool()
      .default(false)
      .describe('With a `seq` as `since`, a row may be an array: the change from the quote before'),
  }),
  response: { 200: z.array(servedQuoteSchema), '4xx': errorSchema },
};

/** Figures pack no smaller at a higher level, and packing is most of the cost of a reply. */
const compress = { zlibOptions: { level: 1 } };

export const quotesRoutes: Service = (app, { market, source }) => {
  const texts = quoteTexts(market);
  const room = new WaitingRoom<void>();
  market.onQuotes(() => room.announce());
  // The reply carries the clock, so a new phase or day is news to every listener.
  market.clock.onChange(() => room.releaseAll());
  app.addHook('preClose', async () => room.close());

  app.get('/quotes', { schema, compress }, async ({ query }, reply) => {
    const { codes, since, wait, full, changes } = query;
    source.asked?.(codes);
    // Looking the stocks up before the wait leaves less to do when everyone is woken at once.
    const entries = codes.map((key) => texts.get(key));
    const newer = (key: StockKey, index: number) => {
      const entry = (entries[index] ??= texts.get(key));
      return entry && isAfter(entry.quote, since) ? entry : undefined;
    };
    if (since && !codes.some(newer)) {
      await room.hold(() => codes.some(newer), { wait, signal: hangUpSignal(reply) });
    }
    // Clients take the header's `seq` as their next `since`, so nothing is awaited from here on.
    const heldSeq = changes && since && 'seq' in since ? since.seq : undefined;
    const rows = codes
      .map(newer)
      .filter((entry) => entry !== undefined)
      .map((entry) => (full ? JSON.stringify(entry.quote) : entry.text(heldSeq)));
    reply
      .header(MARKET_CLOCK_HEADER, JSON.stringify(market.describeClock()))
      .type('application/json; charset=utf-8')
      .serializer(() => `[${rows.join(',')}]`);
    return [];
  });
};
