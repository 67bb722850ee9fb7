import { readdirSync, readFileSync } from 'node:fs';
import { parseStockId } from '.';

const FOLDER = new URL('../../../../shared/real-data/', import.meta.url);

export const filesIn = (folder) =>
  readdirSync(new URL(folder, FOLDER)).map((name) => `${folder}/${name}`);

/** Read apart from the product's table reader, so that these checks stand on their own. */
export function rowsOf(file) {
  const [header, ...lines] = new TextDecoder()
    .decode(readFileSync(new URL(file, FOLDER)))
    .trim()
    .split(/\r?\n/);
  const columns = header.split(/[,\t]/);
  return lines.map((line) =>
    Object.fromEntries(line.split(/[,\t]/).map((cell, index) => [columns[index], cell])),
  );
}

/** Each stock's days, with the bars that `/bars` would serve on each: adjusted for every earlier ex-date. */
export function* stockDays(file) {
  const rows = rowsOf(file);
  for (const code of new Set(rows.map((row) => row.ts_code))) {
    const days = rows
      .filter((row) => row.ts_code === code)
      .sort((a, b) => a.trade_date - b.trade_date);
    let served = [];
    for (const row of days) {
      const date = row.trade_date.replace(/(....)(..)(..)/, '$1-$2-$3');
      const [open, high, low, close, prevClose] = [
        row.open,
        row.high,
        row.low,
        row.close,
        row.pre_close,
      ].map(Number);
      const quote = {
        ...parseStockId(code),
        time: `${date}T15:00:00+08:00`,
        price: close,
        open,
        high,
        low,
        prevClose,
      };
      const factor = served.length > 0 ? prevClose / served.at(-1).close : 1;
      const adjusted = served.map((bar) => ({
        ...bar,
        open: bar.open * factor,
        high: bar.high * factor,
        low: bar.low * factor,
        close: bar.close * factor,
      }));
      yield { row, quote, served, adjusted, isExDate: Math.abs(factor - 1) > 1e-6 };
      served = [...adjusted, { date, open, high, low, close, volume: Number(row.vol) * 100 }];
    }
  }
}
