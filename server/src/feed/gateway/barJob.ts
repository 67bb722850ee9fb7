import {
  beijingDate,
  HOUR,
  MARKET_CLOSES,
  MINUTE,
  previousTradingDay,
  timeOfDay,
} from '@stock-voice-alert/core/calendar';
import { keyOf } from '@stock-voice-alert/core/market';
import { DAYS_RANGE, type StockKey } from '@stock-voice-alert/core/model';
import { TableError } from '../../tables/errors';
import { readSheet, requireBarColumns } from '../../tables/sheet';
import { deliverBars } from '../deliveries';
import type { MarketState } from '../marketState';
import type { Endpoint } from './config';
import { type Errand, type Job, serves, sheetOptionsOf } from './job';

/** A stock that keeps failing must not hold up the thousands behind it. */
const RETRY_AFTER = { watched: MINUTE, other: 6 * HOUR };
const BAR_IS_FINAL = MARKET_CLOSES + 5 * MINUTE;
/** Each check reads a file, so a whole market is spread over many turns. */
const CHECKS_IN_A_TURN = 20;

/** With `{code}`, fetches each stock whose history is short or behind, at most once a day, watched ones first. */
export function barJob(endpoint: Endpoint, market: MarketState, watched: () => StockKey[]) {
  const { clock } = market;
  /** Infinity once a stock is done for the day. */
  const triedAt = new Map<StockKey, number>();
  let fetching: StockKey | undefined;
  clock.onChange(({ date, previous }) => date !== previous.date && triedAt.clear());

  function errand(key?: StockKey): Errand {
    fetching = key;
    const unfinished = timeOfDay(clock.now()) < BAR_IS_FINAL ? clock.today() : '';
    return {
      key,
      take(table) {
        fetching = undefined;
        if (table) requireBarColumns(table.columns);
        const sheet =
          table && readSheet(table, { ...sheetOptionsOf(endpoint, key), history: true });
        if (sheet && sheet.kind !== 'dailyBars')
          throw new TableError('Its rows are not daily bars.');
        const rows = sheet?.rows.filter(({ date }) => date !== unfinished) ?? [];
        if (key) triedAt.set(key, Infinity);
        return deliverBars(market, { rows, problems: sheet?.problems ?? [] });
      },
    };
  }

  function lacksBars(key: StockKey): boolean {
    const bars = market.bars.of(key);
    const yesterday = beijingDate(previousTradingDay(clock.now(), clock.amendments));
    return bars.length <= DAYS_RANGE.max || (bars.at(-1)?.date ?? '') < yesterday;
  }

  const job: Job = () => {
    fetching = undefined;
    if (!endpoint.eachStock) return errand();
    const now = clock.now();
    const isDue = (wait: number) => (key: StockKey) =>
      (triedAt.get(key) ?? 0) + wait <= now && serves(endpoint, key);
    const unchecked = [
      ...watched().filter(isDue(RETRY_AFTER.watched)),
      ...Array.from(market.stocks.all(), keyOf).filter(isDue(RETRY_AFTER.other)),
    ];
    for (const key of unchecked.slice(0, CHECKS_IN_A_TURN)) {
      const lacking = lacksBars(key);
      triedAt.set(key, lacking ? now : Infinity);
      if (lacking) return errand(key);
    }
    return undefined;
  };
  const isComing = (key: StockKey) =>
    endpoint.eachStock && serves(endpoint, key) && (key === fetching || !triedAt.has(key));
  return { job, isComing };
}
