import { boardOf, idOf } from '@stock-voice-alert/core/market';
import type { StockKey } from '@stock-voice-alert/core/model';
import type { RowProblem } from '../../tables/errors';
import type { SheetOptions } from '../../tables/sheet';
import type { Table } from '../../tables/table';
import type { Endpoint } from './config';

/** One request that is due. */
export interface Errand {
  /** The stock that fills in `{code}`. */
  key?: StockKey | undefined;
  /** Gives the rows that were not taken. The table is undefined for an empty list. */
  take(table: Table | undefined): RowProblem[];
}

/** Decides what one address is asked next, if anything. */
export type Job = () => Errand | undefined;

/** An address for stocks would answer the index SH000001 with the bank of the same digits. */
export function serves({ of }: Endpoint, key: StockKey): boolean {
  const board = boardOf(idOf(key));
  return of === (board === 'index' ? 'indexes' : board === 'fund' ? 'funds' : 'stocks');
}

export const sheetOptionsOf = (endpoint: Endpoint, key: StockKey | undefined): SheetOptions => ({
  stock: key && idOf(key),
  indexes: endpoint.of === 'indexes',
  volumeUnit: endpoint.volumeUnit,
  amountUnit: endpoint.amountUnit,
});
