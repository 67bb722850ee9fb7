import { WARM_UP, type DayLevels } from '../indicators';
import { hasTraded } from '../market';
import type { Quote } from '../model';

export type Readings = Partial<Record<'dif' | 'dea' | 'macd' | 'k' | 'd' | 'j' | 'rsi', number>>;

/** MACD, KDJ and RSI as they stand. One that has too few bars is left out. */
export function readingsOf(quote: Quote, levels: DayLevels): Readings {
  const { folded } = levels;
  const now = hasTraded(quote) ? levels.oscillatorsAt(quote) : folded?.last;
  if (!folded || !now) return {};
  const { dif, dea, macd, k, d, j, rsi } = now;
  return {
    ...(folded.count >= WARM_UP.macd && { dif, dea, macd }),
    ...(folded.count >= WARM_UP.kdj && { k, d, j }),
    ...(folded.count >= WARM_UP.rsi && { rsi }),
  };
}
