import {
  MARKET_CLOCK_HEADER,
  type ServedQuote,
  servedQuoteSchema,
  type StockKey,
} from '@stock-voice-alert/core/model';
import { z } from 'zod';
import type { Service } from '../context';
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
  }),
  response: { 200: z.array(servedQuoteSchema), '4xx': errorSchema },
};

// Thousands of listeners may want the same quote, so each is turned into text once.
const leanTexts = new WeakMap<ServedQuote, string>();

function leanText(quote: ServedQuote): string {
  let text = leanTexts.get(quote);
  if (text === undefined) {
    const { bids, asks, floatShares, ...lean } = quote;
    leanTexts.set(quote, (text = JSON.stringify(lean)));
  }
  return text;
}

export const quotesRoutes: Service = (app, { market, source }) => {
  const room = new WaitingRoom<void>();
  market.onQuotes(() => room.announce());
  // The reply carries the clock, so a new phase or day is news to every listener.
  market.clock.onChange(() => room.releaseAll());
  app.addHook('preClose', async () => room.close());

  app.get('/quotes', { schema }, async ({ query: { codes, since, wait, full } }, reply) => {
    source.asked?.(codes);
    const newer = (key: StockKey) => {
      const quote = market.quote(key);
      return quote && isAfter(quote, since) ? quote : undefined;
    };
    if (since && !codes.some(newer)) {
      await room.hold(() => codes.some(newer), { wait, signal: hangUpSignal(reply) });
    }
    const quotes = codes.map(newer).filter((quote) => quote !== undefined);
    reply
      .header(MARKET_CLOCK_HEADER, JSON.stringify(market.describeClock()))
      .type('application/json; charset=utf-8')
      .serializer(() => (full ? JSON.stringify(quotes) : `[${quotes.map(leanText).join(',')}]`));
    return quotes;
  });
};
