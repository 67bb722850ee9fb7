import { setImmediate as otherWork } from 'node:timers/promises';
import {
  beijingDate,
  instantOn,
  isTradingDay,
  previousTradingDay,
  startOfDay,
} from '@stock-voice-alert/core/calendar';
import { PICKING } from '@stock-voice-alert/core/picks';
import type { Source } from '../feed/source';
import type { PickBook } from './pickBook';
import { Picks, SCREEN_EVERY } from './picks';

/**
 * Where the source can play the past again, makes the picks that a server which had been running
 * until `now` would have: those of the latest trading day so far, and of the one before.
 */
export async function screenPastDays(
  source: Source,
  now: number,
  book: PickBook,
  signal: AbortSignal,
): Promise<void> {
  const latest = isTradingDay(now) ? startOfDay(now) : previousTradingDay(now);
  for (const date of [previousTradingDay(latest), latest].map(beijingDate)) {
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
