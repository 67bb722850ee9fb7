import { beijingDate } from '@stock-voice-alert/core/calendar';
import { DayLevels } from '@stock-voice-alert/core/indicators';
import { idOf } from '@stock-voice-alert/core/market';
import type { StockKey } from '@stock-voice-alert/core/model';
import { useMemo } from 'react';
import { useBars, useMarketClock, useQuote } from './hooks';

/** A stock's levels for its quote's day. Undefined until both the quote and the bars are here. */
export function useDayLevels(key: StockKey): DayLevels | undefined {
  const quote = useQuote(key);
  const bars = useBars(key).data;
  const amendments = useMarketClock()?.amendments;
  // Only the day and the previous close matter, so a new price does not fold the bars again.
  const time = quote && `${beijingDate(Date.parse(quote.time))}T12:00:00+08:00`;
  const prevClose = quote?.prevClose;
  return useMemo(
    () =>
      time && bars
        ? new DayLevels({ ...idOf(key), time, price: 0, prevClose }, bars, amendments)
        : undefined,
    [key, time, prevClose, bars, amendments],
  );
}
