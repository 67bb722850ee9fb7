import { SECOND } from '@stock-voice-alert/core/calendar';
import { NEWS_KINDS } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import { Commentator } from '../commentary/commentator';
import type { ServerContext, Service } from '../context';
import { newsRoutes } from '../routes/news';
import { readSettings } from '../settings';
import { NewsStore } from './newsStore';
import { Subscription } from './subscription';

/** The summaries fall due after a bell, when no quote may come to prompt them. */
const CLOCK_LOOK_MS = 500;

const addressSchema = z
  .url({
    protocol: /^https?$/,
    error: 'Expected http(s) addresses with spaces between them',
    abort: true,
  })
  .refine((address) => !new URL(address).username, 'An address cannot hold a user name');
// A comma may be part of an address, so it separates two only where the next one begins.
const addressesSchema = z
  .string()
  .transform((text) => [...new Set(text.trim().split(/[\s,]+(?=http)|\s+/))])
  .pipe(z.array(addressSchema).max(20))
  .default([]);

const settingsSchema = z.object({
  NEWS_HOT_FEEDS: addressesSchema,
  NEWS_FINANCE_FEEDS: addressesSchema,
  NEWS_LIVE_FEEDS: addressesSchema,
  NEWS_POLL_SECONDS: z.coerce.number().positive().max(3600).default(60),
  NEWS_TIMEOUT_SECONDS: z.coerce.number().positive().max(120).default(10),
  COMMENTARY: z.enum(['on', 'off']).default('on'),
});

/** Returns the way to stop. */
function startCommentary({ market, news }: ServerContext, onError: (error: unknown) => void) {
  let commentator = new Commentator(market);
  function look() {
    try {
      if (commentator.date !== market.clock.today()) commentator = new Commentator(market);
      news.add(commentator.look());
    } catch (error) {
      onError(error);
    }
  }
  const timer = setInterval(look, CLOCK_LOOK_MS).unref();
  const unsubscribe = market.onQuotes(look);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const newsService: Service = (app, context) => {
  const settings = readSettings(context.env, settingsSchema);
  const onError = (error: unknown) => app.log.error(error);
  const store = new NewsStore(context, onError);
  newsRoutes(app, context, store);

  const stopCommentary =
    settings.COMMENTARY === 'on' ? startCommentary(context, onError) : undefined;
  const stop = new AbortController();
  const polling = NEWS_KINDS.flatMap((kind) =>
    settings[`NEWS_${kind}_FEEDS`].map((address, index) => {
      const options = {
        kind,
        address,
        name: `NEWS_${kind}_FEEDS ${index + 1}`,
        every: settings.NEWS_POLL_SECONDS * SECOND,
        timeout: Math.ceil(settings.NEWS_TIMEOUT_SECONDS * SECOND),
      };
      return new Subscription(options, context.market, store).follow(stop.signal);
    }),
  );

  app.addHook('onClose', async () => {
    stopCommentary?.();
    stop.abort();
    await Promise.all(polling);
    await store.idle();
  });
};
