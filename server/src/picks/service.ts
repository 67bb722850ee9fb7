import { join } from 'node:path';
import { setImmediate as otherWork } from 'node:timers/promises';
import type { Service } from '../context';
import { pickRoutes } from '../routes/picks';
import { screenPastDays } from './pastDays';
import { PickBook } from './pickBook';
import { Picks } from './picks';

export const picksService: Service = (app, context) => {
  const { market, source, feedDir } = context;
  // A simulated market starts over with the server, and its picks with it.
  const lasts = source.feed === 'live' || source.feed === 'rehearsal';
  const book = new PickBook(lasts ? join(feedDir, 'picks') : undefined);
  const picks = new Picks(market, book);
  const closing = new AbortController();

  let work = Promise.resolve();
  const enqueue = (job: () => Promise<void>) => {
    work = work.then(job).catch((error: unknown) => app.log.error(error));
  };

  // Playing past days takes about a second, so it waits until picks are wanted.
  const startedAt = market.clock.now();
  let caughtUp = false;
  function catchUp() {
    if (caughtUp) return;
    caughtUp = true;
    enqueue(async () => {
      await screenPastDays(source, startedAt, book, closing.signal);
      await picks.follow();
    });
  }

  let waiting = false;
  const unsubscribe = market.onQuotes(() => {
    if (picks.isDue()) catchUp();
    if (waiting) return;
    waiting = true;
    enqueue(async () => {
      await otherWork();
      waiting = false;
      await Promise.all([picks.follow(), picks.screen()]);
    });
  });

  pickRoutes(app, async (date = market.clock.today()) => {
    catchUp();
    await work;
    return picks.of(date);
  });
  app.addHook('onClose', async () => {
    unsubscribe();
    closing.abort();
    await work;
  });
};
