import { resolve } from 'node:path';
import type { StockKey } from '@stock-voice-alert/core/model';
import { Archive, type Listing } from '../feed/archive';
import { asDelivery, type SourceBar } from '../feed/dailyBars';
import { listingsOf, runsOf } from '../tables/bars';
import { TableError } from '../tables/errors';
import { describeProblems, type FileOptions, readSheetFile, tableFilesIn } from '../tables/files';

export interface ImportOptions extends FileOptions {
  data: string;
  /** The tables list indexes, so a bare 000001 is the Shanghai index. */
  indexes?: boolean;
}

/** A folder of daily files names every stock in each, so bars are gathered before they are written. */
const BARS_FOR_EACH_WRITE = 1_000_000;

const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

function readHistory(file: string, options: ImportOptions) {
  const { kind, rows, problems } = readSheetFile(file, { ...options, history: true });
  if (kind !== 'dailyBars' && !rows.some(({ name }) => name)) {
    const held = {
      snapshots: 'snapshots',
      minuteBars: 'minute bars',
      limits: 'limit prices',
      stocks: '',
    }[kind];
    throw new TableError(
      held
        ? `It holds ${held}, not daily bars or names. Play it with --replay.`
        : 'It has no names.',
    );
  }
  const runs = kind === 'dailyBars' ? runsOf(rows, problems) : new Map<StockKey, SourceBar[][]>();
  return { listings: listingsOf(rows), runs, problems };
}

/** Adds what can be read, and tells of the rest. Resolves to whether every row was taken. */
export async function importFiles(
  paths: readonly string[],
  options: ImportOptions,
  say: (line: string) => void,
): Promise<boolean> {
  const archive = Archive.live(resolve(options.data));
  let whole = true;
  let pending = { listings: [] as Listing[][], bars: new Map<StockKey, SourceBar[]>(), count: 0 };

  function unlessRefused<T>(label: string, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof TableError)) throw error;
      say(`${label}: refused. ${error.message}`);
      whole = false;
      return undefined;
    }
  }

  async function write() {
    const { listings, bars, count } = pending;
    pending = { listings: [], bars: new Map(), count: 0 };
    await archive.addStocks(listings.flat());
    if (count > 0) say(`Writing ${counted(count, 'bar')} of ${counted(bars.size, 'stock')}`);
    await archive.storeBars(bars);
  }

  const files = paths.flatMap((path) => unlessRefused(path, () => tableFilesIn(path)) ?? []);
  for (const [index, file] of files.entries()) {
    const label = `[${index + 1}/${files.length}] ${file}`;
    const history = unlessRefused(label, () => readHistory(file, options));
    if (!history) continue;
    const { listings, runs, problems } = history;
    const before = pending.count;
    pending.listings.push(listings);
    for (const [key, own] of runs) {
      const bars = own.flatMap(asDelivery);
      pending.bars.set(key, (pending.bars.get(key) ?? []).concat(bars));
      pending.count += bars.length;
    }
    say(
      `${label}: ${counted(listings.length, 'stock')}, ${counted(pending.count - before, 'daily bar')}`,
    );
    for (const line of describeProblems(problems)) say(`  ${line}`);
    if (problems.length > 0) whole = false;
    if (pending.count >= BARS_FOR_EACH_WRITE) await write();
  }
  await write();
  return whole;
}

export async function importCommand(paths: string[], options: ImportOptions): Promise<void> {
  const whole = await importFiles(paths, options, console.log);
  console.log(whole ? 'Done.' : 'Done, except for what is listed above.');
  process.exitCode = whole ? 0 : 1;
}
