import type { Bar } from '../model';

type Range = Pick<Bar, 'high' | 'low' | 'close'>;

const KDJ_WINDOW = 9;

/** MACD(12,26,9), KDJ(9,3,3) and RSI(6) after one bar, with what the next bar needs. */
export interface Oscillators {
  dif: number;
  dea: number;
  /** The histogram, doubled as Chinese terminals draw it. */
  macd: number;
  k: number;
  d: number;
  j: number;
  rsi: number;
  close: number;
  fast: number;
  slow: number;
  meanGain: number;
  meanMove: number;
}

/** Completed bars folded once, so that each quote costs one step. */
export interface Folded {
  count: number;
  last: Oscillators;
  /** The range of the bars that share KDJ's window with the next one. */
  high: number;
  low: number;
}

/** The bars that each indicator needs before it gives a value or an event. */
export const WARM_UP = { macd: 26, kdj: 9, rsi: 7 } as const;

const toward = (mean: number, value: number, weight: number) => mean + (value - mean) * weight;

export const blankOscillators = (): Oscillators => ({
  dif: 0,
  dea: 0,
  macd: 0,
  k: 50,
  d: 50,
  j: 50,
  rsi: 50,
  close: 0,
  fast: 0,
  slow: 0,
  meanGain: 0,
  meanMove: 0,
});

// Every mean starts at its first value.
function first({ high, low, close }: Range): Oscillators {
  const k = high > low ? (100 * (close - low)) / (high - low) : 50;
  return Object.assign(blankOscillators(), { k, d: k, j: k, close, fast: close, slow: close });
}

/**
 * The values with today's unfinished bar added. Nothing is appended, so it can be called for each
 * quote, and a caller that keeps no result can pass the same `next` every time.
 */
export function stepOscillators(
  folded: Folded,
  today: Range,
  next = blankOscillators(),
): Oscillators {
  const { last } = folded;
  const { close } = today;
  next.close = close;
  next.fast = toward(last.fast, close, 2 / 13);
  next.slow = toward(last.slow, close, 2 / 27);
  next.dif = next.fast - next.slow;
  next.dea = toward(last.dea, next.dif, 2 / 10);
  next.macd = 2 * (next.dif - next.dea);

  // A flat range keeps K, D and RSI as they were, since 0/0 would poison every later value.
  const high = Math.max(folded.high, today.high);
  const low = Math.min(folded.low, today.low);
  next.k = high > low ? toward(last.k, (100 * (close - low)) / (high - low), 1 / 3) : last.k;
  next.d = high > low ? toward(last.d, next.k, 1 / 3) : last.d;
  next.j = 3 * next.k - 2 * next.d;

  const move = close - last.close;
  const weight = folded.count === 1 ? 1 : 1 / 6;
  next.meanGain = toward(last.meanGain, Math.max(move, 0), weight);
  next.meanMove = toward(last.meanMove, Math.abs(move), weight);
  next.rsi = next.meanMove > 1e-12 ? (100 * next.meanGain) / next.meanMove : last.rsi;
  return next;
}

export function foldBars(bars: readonly Range[]): Folded | undefined {
  let folded: Folded | undefined;
  bars.forEach((bar, index) => {
    let { high, low } = bar;
    for (let back = 1; back < KDJ_WINDOW - 1 && back <= index; back++) {
      const earlier = bars[index - back] ?? bar;
      high = Math.max(high, earlier.high);
      low = Math.min(low, earlier.low);
    }
    folded = {
      count: index + 1,
      last: folded ? stepOscillators(folded, bar) : first(bar),
      high,
      low,
    };
  });
  return folded;
}
