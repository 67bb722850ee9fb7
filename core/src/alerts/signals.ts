import { z } from 'zod';
import { dayNumber } from '../calendar';
import { WARM_UP, type DayLevels, type Oscillators } from '../indicators';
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

/** Each cross as the bars that it needs and a lead that is above 0 once it has happened. */
const CROSSES: readonly { type: Cross; bars: number; lead: (at: Oscillators) => number }[] = [
  { type: 'MACD_GOLDEN_CROSS', bars: WARM_UP.macd, lead: (at) => at.dif - at.dea },
  { type: 'MACD_DEAD_CROSS', bars: WARM_UP.macd, lead: (at) => at.dea - at.dif },
  { type: 'KDJ_GOLDEN_CROSS', bars: WARM_UP.kdj, lead: (at) => at.k - at.d },
  { type: 'KDJ_DEAD_CROSS', bars: WARM_UP.kdj, lead: (at) => at.d - at.k },
  { type: 'RSI_ABOVE_80', bars: WARM_UP.rsi, lead: (at) => at.rsi - 80 },
  { type: 'RSI_BELOW_20', bars: WARM_UP.rsi, lead: (at) => 20 - at.rsi },
];

function crossesAt(quote: Quote, levels: DayLevels): Cross[] {
  const { folded } = levels;
  const today = levels.oscillatorsAt(quote);
  if (!folded || !today) return [];
  const crosses: Cross[] = [];
  for (const { type, bars, lead } of CROSSES) {
    if (folded.count >= bars && lead(today) > NOISE && lead(folded.last) <= NOISE)
      crosses.push(type);
  }
  return crosses;
}

export interface Signals {
  reported: Reported;
  breakouts: Breakout[];
  crosses: Cross[];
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
  const { up = 0, down = 0, crosses: crossed = [] } = today ?? {};
  if (!levels?.history.bars.length) {
    return { reported: today ?? { seen, up, down, crosses: crossed }, breakouts: [], crosses: [] };
  }

  const high = widestBroken(quote, levels, 'up', wanted.up, up, today?.seen);
  const low = widestBroken(quote, levels, 'down', wanted.down, down, today?.seen);
  const crosses =
    wanted.crosses.length > 0
      ? crossesAt(quote, levels).filter(
          (type) => wanted.crosses.includes(type) && !crossed.includes(type),
        )
      : [];
  return {
    reported: {
      seen,
      up: high?.days ?? up,
      down: low?.days ?? down,
      crosses: crosses.length > 0 ? [...crossed, ...crosses] : crossed,
    },
    breakouts: [high, low].filter((breakout) => breakout !== undefined),
    crosses,
  };
}
