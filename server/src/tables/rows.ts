import { stripVTControlCharacters } from 'node:util';
import { keyOf, tidyName } from '@stock-voice-alert/core/market';
import {
  type Quote,
  quoteSchema,
  type StockId,
  type StockKey,
} from '@stock-voice-alert/core/model';
import { stockOf } from './codes';
import { type Column, type Field, isNumberField, type NumberField } from './columns';
import { RowError, type RowProblem, shown, TableError } from './errors';
import { type DateOrder, dateOrderOf, type Moment, momentOf } from './moments';
import { numberOf, textOf } from './numbers';
import type { Table } from './table';

export type Figures = Partial<Record<NumberField, number>>;

/** One row about one stock. */
export interface Row extends Moment, Pick<Quote, 'name' | 'sector' | 'bids' | 'asks'> {
  row: number;
  stock: StockId;
  key: StockKey;
  figures: Figures;
}

export interface RowOptions {
  /** Whose rows they are, where the table has no code column. */
  stock?: StockId | undefined;
  /** The table lists indexes. */
  indexes?: boolean | undefined;
}

type Cells = readonly unknown[];

const MAX_NAME_LENGTH = 40;
const SIGNED = /^(change|changePct|orderRatio|mainNetFlow|\w+Net)$/;
const REMEMBERED = 50_000;

/** Codes and dates repeat down a table, so each spelling is read once. */
function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    const found = known.get(text);
    if (found !== undefined) return found;
    const value = read(text);
    if (known.size < REMEMBERED) known.set(text, value);
    return value;
  };
}

/** Reads one column of each row, and names the column in any complaint. */
function cellReader<T>(column: Column | undefined, read: (cell: unknown) => T | undefined) {
  return (cells: Cells): T | undefined => {
    try {
      return column && read(cells[column.index]);
    } catch (error) {
      throw error instanceof RowError ? new RowError(`${column?.header}: ${error.message}`) : error;
    }
  };
}

export function textReader<T = string>(
  table: Table,
  field: Field,
  read: (text: string) => T = (text) => text as T,
) {
  return cellReader(table.columns.get(field), (cell) => {
    const text = textOf(cell);
    return text === undefined ? undefined : read(text);
  });
}

/** Joins the date and time columns, either of which may hold both. */
export function momentReader(table: Table): (cells: Cells) => Moment {
  let searched: { order: DateOrder } | undefined;
  function orderInTable(): DateOrder {
    if (searched) return searched.order;
    let order: DateOrder;
    const index = (table.columns.get('date') ?? table.columns.get('time'))?.index ?? 0;
    table.eachRow((cells) => {
      order ??= dateOrderOf(String(cells[index]).trim());
    });
    searched = { order };
    return order;
  }
  const reader = (field: 'date' | 'time') =>
    textReader(
      table,
      field,
      remembering((text) => momentOf(text, field === 'date', orderInTable)),
    );
  const [dateOf, timeOf] = [reader('date'), reader('time')];
  return (cells) => {
    const [day, clock] = [dateOf(cells), timeOf(cells)];
    return { date: clock?.date ?? day?.date, time: clock?.time ?? day?.time };
  };
}

function nameOf(text: string): string | undefined {
  if (text.length > MAX_NAME_LENGTH) throw new RowError(`is over ${MAX_NAME_LENGTH} characters`);
  return tidyName(stripVTControlCharacters(text).replace(/\p{Cc}/gu, ' ')) || undefined;
}

function bookOf(cell: unknown): Quote['bids'] {
  if (cell === undefined || cell === null) return undefined;
  const levels = Array.isArray(cell)
    ? cell.map((level: unknown) =>
        Array.isArray(level) ? level.map((value) => numberOf(value, '.') ?? 0) : level,
      )
    : cell;
  const book = quoteSchema.shape.bids.safeParse(levels);
  if (!book.success) throw new RowError('is not a list of up to 10 [price, shares] pairs');
  return book.data;
}

function stockReader(table: Table, { stock, indexes }: RowOptions) {
  const codeColumn = table.columns.get('code');
  if (!codeColumn && !stock && table.format === 'text') {
    throw new TableError(
      'It has no code column. Add one, or put the code in the name of the file, as in 600000.SH.csv.',
    );
  }
  const [codeOf, marketOf] = [textReader(table, 'code'), textReader(table, 'market')];
  const known = new Map<string, { stock: StockId; key: StockKey }>();
  return (cells: Cells, name: string | undefined) => {
    const [code, market] = [codeOf(cells), marketOf(cells)];
    const spelling = `${code} ${market} ${name}`;
    let found = known.get(spelling);
    if (!found) {
      const mayLackZeros =
        table.format === 'text' || typeof cells[codeColumn?.index ?? 0] === 'number';
      const id = code
        ? stockOf({ code, market, name, mayLackZeros, indexes })
        : !codeColumn && stock;
      if (!id) throw new RowError('has no code');
      known.set(spelling, (found = { stock: id, key: keyOf(id) }));
    }
    return found;
  };
}

/** Hands each row to `read`, and collects the complaints about those that it cannot use. */
export function readEach(table: Table, read: (cells: Cells, row: number) => void): RowProblem[] {
  const problems: RowProblem[] = [];
  table.eachRow((cells, row, flaw) => {
    try {
      if (flaw) problems.push({ row, message: flaw });
      else read(cells, row);
    } catch (error) {
      // A file's rows share one way of writing things. JSON records each stand alone.
      const ownFault =
        error instanceof RowError || (error instanceof TableError && table.format === 'json');
      if (!ownFault) throw error;
      problems.push({ row, message: error.message });
    }
  });
  return problems;
}

/** Reads the given figures of each row. Sizes and money are not yet in shares and yuan. */
export function readRows(
  table: Table,
  wanted: (field: NumberField) => boolean,
  options: RowOptions,
) {
  const figureReaders = [...table.columns.values()].flatMap((column) => {
    const { field, magnitude } = column;
    if (!isNumberField(field) || !wanted(field)) return [];
    const signed = SIGNED.test(field);
    const read = cellReader(column, (cell) => {
      const value = numberOf(cell, table.decimalMark, magnitude);
      if (!signed && value && value < 0) throw new RowError(`${shown(cell)} is negative`);
      return value;
    });
    return [{ field, read }];
  });
  const [stockIn, momentIn] = [stockReader(table, options), momentReader(table)];
  const nameIn = textReader(table, 'name', remembering(nameOf));
  const sectorIn = textReader(table, 'sector', remembering(nameOf));
  const bookReader = (side: Field) =>
    cellReader(table.format === 'json' ? table.columns.get(side) : undefined, bookOf);
  const [bidsIn, asksIn] = [bookReader('bids'), bookReader('asks')];

  const rows: Row[] = [];
  const problems = readEach(table, (cells, row) => {
    const name = nameIn(cells);
    const { stock, key } = stockIn(cells, name);
    const { date, time } = momentIn(cells);
    const figures: Figures = {};
    for (const { field, read } of figureReaders) figures[field] = read(cells);
    const [sector, bids, asks] = [sectorIn(cells), bidsIn(cells), asksIn(cells)];
    rows.push({ row, stock, key, date, time, name, sector, bids, asks, figures });
  });
  return { rows, problems };
}
