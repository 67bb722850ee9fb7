import { setImmediate as otherWork } from 'node:timers/promises';
import {
  beijingDate,
  instantOn,
  isTradingDay,
  MINUTE,
  MORNING_OPENS,
  previousTradingDay,
  startOfDay,
} from '@stock-voice-alert/core/calendar';
import { PICKING } from '@stock-voice-alert/core/picks';
import type { Source } from '../feed/source';
import type { PickBook } from './pickBook';
import { Picks, SCREEN_EVERY } from './picks';

/** The picking time begins a whole number of these after the open. */
const SKIP_AT_ONCE = 5 * MINUTE;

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
    await otherWork();
    const past = source.pastDay?.(date);
    if (!past) return;
    const picks = new Picks(past.market, book);
    const until = Math.min(now, instantOn(date, PICKING.until));
    // The hours before the picking time go in steps too, so that no listener waits for them.
    for (
      let at = instantOn(date, MORNING_OPENS);
      at <= until && !signal.aborted;
      at += picks.isDue() ? SCREEN_EVERY : SKIP_AT_ONCE
    ) {
      await otherWork();
      past.skipTo(at);
      await picks.screen();
    }
  }
}
