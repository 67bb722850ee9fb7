import { z } from 'zod';
import { dayNumber } from '../calendar';
import { blankOscillators, WARM_UP, type DayLevels, type Oscillators } from '../indicators';
import { fromMills, isTradeOfToday } from '../market';
import {
  eventTypesOf,
  HIGH_LOW_WINDOWS,
  type Direction,
  type EventTypeOf,
  type Quote,
} from '../model';
import { beyond, reach, seenSchema, widened, type Seen } from './reach';

/** What one stock has already reported today. */
export const reportedSchema = z.object({
  seen: seenSchema,
  /** The widest window broken in each direction, or 0. A wider window's level includes a narrower's. */
  up: z.number(),
  down: z.number(),
  crosses: z.array(z.string()),
});
export type Reported = z.infer<typeof reportedSchema>;

export interface Breakout {
  direction: Direction;
  days: number;
  /** The high or low that was beaten, in yuan. */
  level: number;
  touched: boolean;
}
export type Cross = EventTypeOf<'INDICATOR'>;

/** The windows to watch in each direction, narrowest first, and the crosses. */
export interface Wanted {
  up: readonly number[];
  down: readonly number[];
  crosses: readonly string[];
}
export const EVERY_SIGNAL: Wanted = {
  up: HIGH_LOW_WINDOWS,
  down: HIGH_LOW_WINDOWS,
  crosses: eventTypesOf('INDICATOR'),
};

export const breakoutType = (direction: Direction): EventTypeOf<'NEW_HIGH_LOW'> =>
  direction === 'up' ? 'NEW_HIGH' : 'NEW_LOW';

function widestBroken(
  quote: Quote,
  levels: DayLevels,
  direction: Direction,
  windows: readonly number[],
  reported: number,
  seen: Seen | undefined,
): Breakout | undefined {
  let widest: Breakout | undefined;
  for (const days of windows) {
    if (days <= reported) continue;
    const extreme = levels.extreme(direction, days);
    if (extreme === undefined) break;
    const verdict = reach(quote, direction, beyond(extreme, direction), seen);
    if (!verdict) break;
    widest = { direction, days, level: fromMills(extreme), touched: verdict === 'touched' };
  }
  return widest;
}

// Keeps a float's error on a flat series from counting as a gap between two lines.
const NOISE = 1e-9;

/** In the order of the bits that `sidesOf` sets. */
const CROSSES: readonly Cross[] = [
  'MACD_GOLDEN_CROSS',
  'MACD_DEAD_CROSS',
  'KDJ_GOLDEN_CROSS',
  'KDJ_DEAD_CROSS',
  'RSI_ABOVE_80',
  'RSI_BELOW_20',
];

const sideOf = (above: number, below: number) => (above > NOISE ? 1 : below > NOISE ? 2 : 0);

/** A bit for each cross whose far side the lines are on. An indicator that is warming up sets none. */
function sidesOf({ dif, dea, k, d, rsi }: Oscillators, bars: number): number {
  return (
    (bars < WARM_UP.macd ? 0 : sideOf(dif - dea, dea - dif)) |
    (bars < WARM_UP.kdj ? 0 : sideOf(k - d, d - k) << 2) |
    (bars < WARM_UP.rsi ? 0 : sideOf(rsi - 80, 20 - rsi) << 4)
  );
}

const NONE: readonly never[] = [];
const scratch = blankOscillators();

function newCrosses(
  quote: Quote,
  levels: DayLevels,
  wanted: readonly string[],
  reported: readonly string[],
): readonly Cross[] {
  const folded = wanted.length > 0 ? levels.folded : undefined;
  const today = folded && levels.oscillatorsAt(quote, scratch);
  if (!folded || !today) return NONE;
  let crossed = sidesOf(today, folded.count) & ~sidesOf(folded.last, folded.count);
  if (crossed !== 0) for (const type of reported) crossed &= ~(1 << CROSSES.indexOf(type as Cross));
  if (crossed === 0) return NONE;
  return CROSSES.filter((type, bit) => crossed & (1 << bit) && wanted.includes(type));
}

export interface Signals {
  reported: Reported;
  breakouts: readonly Breakout[];
  crosses: readonly Cross[];
}

/**
 * New highs, new lows and indicator crosses that this stock has not yet reported today. Undefined
 * when the quote is no trade of today. Without levels nothing fires, and a touch meanwhile is kept.
 */
export function judgeSignals(
  earlier: Reported | undefined,
  { quote, now, levels }: { quote: Quote; now: number; levels: DayLevels | undefined },
  wanted: Wanted,
): Signals | undefined {
  if (!isTradeOfToday(quote, now)) return undefined;
  const day = dayNumber(now);
  const today = earlier?.seen.day === day ? earlier : undefined;
  const seen = widened(today?.seen, quote, day);
  const before = today ?? { seen, up: 0, down: 0, crosses: [] };
  if (!levels?.history.bars.length) return { reported: before, breakouts: NONE, crosses: NONE };

  const high = widestBroken(quote, levels, 'up', wanted.up, before.up, today?.seen);
  const low = widestBroken(quote, levels, 'down', wanted.down, before.down, today?.seen);
  const crosses = newCrosses(quote, levels, wanted.crosses, before.crosses);
  if (!high && !low && crosses.length === 0 && seen === before.seen) {
    return { reported: before, breakouts: NONE, crosses };
  }
  return {
    reported: {
      seen,
      up: high?.days ?? before.up,
      down: low?.days ?? before.down,
      crosses: [...before.crosses, ...crosses],
    },
    breakouts: [high, low].filter((breakout) => breakout !== undefined),
    crosses,
  };
}
