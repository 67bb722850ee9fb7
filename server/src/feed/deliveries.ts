import type { Quote } from '@stock-voice-alert/core/model';
import { runsOf } from '../tables/bars';
import type { RowProblem } from '../tables/errors';
import { lacksPrice, quoteOf } from '../tables/quotes';
import type { Row } from '../tables/rows';
import type { Sheet } from '../tables/sheet';
import type { MarketState } from './marketState';

type Delivery = Omit<Sheet, 'kind'>;

/** A row's instant, or why it has none. Undefined passes the row over as nothing new. */
export type Stamp = (row: Row) => number | string | undefined;

/** Hands a table's snapshots to the market. Every row that is not taken is stale or a problem. */
export function deliverQuotes(market: MarketState, delivery: Delivery, stamp: Stamp) {
  const { rows, priceField } = delivery;
  const problems = [...delivery.problems];
  const quotes: Quote[] = [];
  const places: number[] = [];
  for (const row of rows) {
    const instant = lacksPrice(row, priceField) ? 'has no price' : stamp(row);
    if (typeof instant === 'string') problems.push({ row: row.row, message: instant });
    if (typeof instant !== 'number') continue;
    quotes.push(quoteOf(row, instant, priceField));
    places.push(row.row);
  }
  const { accepted, stale, rejected } = market.ingest(quotes);
  for (const { index, message } of rejected)
    problems.push({ row: places[index] ?? index, message });
  return { accepted, stale, problems };
}

/** Hands a table's daily bars to the market, and gives the rows that were not taken. */
export function deliverBars(
  market: MarketState,
  delivery: Omit<Delivery, 'priceField'>,
): RowProblem[] {
  const today = market.clock.today();
  const problems = [...delivery.problems];
  const rows = delivery.rows.filter(({ row, date = today }) => {
    if (date > today) problems.push({ row, message: `date ${date} is after today, ${today}` });
    return date <= today;
  });
  for (const [key, runs] of runsOf(rows, problems)) {
    for (const run of runs) market.bars.add(key, run);
  }
  for (const { stock, key, name, sector } of new Map(rows.map((row) => [row.key, row])).values()) {
    market.stocks.add({ ...stock, name, sector }, key);
  }
  return problems;
}
