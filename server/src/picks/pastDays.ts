import { setImmediate as otherWork } from 'node:timers/promises';
import {
  beijingDate,
  instantOn,
  isTradingDay,
  previousTradingDay,
  startOfDay,
} from '@stock-voice-alert/core/calendar';
import { PICKING } from '@stock-voice-alert/core/picks';
import type { ServerContext } from '../context';
import type { PickBook } from './pickBook';
import { Picks, SCREEN_EVERY } from './picks';

/**
 * Where the source can play the past again, makes the picks that a server which had been running
 * would have: those of the latest trading day so far, and of the one before with their follow-up.
 */
export async function screenPastDays(
  { source, market }: ServerContext,
  book: PickBook,
  signal: AbortSignal,
): Promise<void> {
  const now = market.clock.now();
  const { amendments } = market.clock;
  const latest = isTradingDay(now, amendments)
    ? startOfDay(now)
    : previousTradingDay(now, amendments);
  for (const date of [previousTradingDay(latest, amendments), latest].map(beijingDate)) {
    if (now < instantOn(date, PICKING.from)) return;
    const past = source.pastDay?.(date);
    if (!past) return;
    const picks = new Picks(past.market, book);
    const until = Math.min(now, instantOn(date, PICKING.until));
    for (
      let at = instantOn(date, PICKING.from);
      at <= until && !signal.aborted;
      at += SCREEN_EVERY
    ) {
      await otherWork();
      past.skipTo(at);
      await picks.screen();
    }
  }
}
