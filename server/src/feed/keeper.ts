import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { quoteSchema } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import { jsonFile } from '../jsonFile';
import { SetupError } from '../settings';
import { Archive } from './archive';
import type { MarketState } from './marketState';
import type { Source } from './source';

function writable(folder: string): string {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return folder;
  } catch (error) {
    throw new SetupError(`Cannot write to the data folder: ${(error as Error).message}`);
  }
}

/** Keeps a market state and the data folder in step. */
export class Keeper {
  /** Simulated markets read nothing. Only a live feed writes where a live feed reads. */
  readonly archives: Archive[];
  private readonly own: Archive | undefined;
  private readonly lastQuotes;
  private saving: Promise<unknown> = Promise.resolve();

  constructor(dataDir: string, feed: Source['feed']) {
    const feedDir = join(dataDir, feed);
    this.own = feed === 'live' || feed === 'rehearsal' ? new Archive(writable(feedDir)) : undefined;
    const imported = feed === 'rehearsal' || feed === 'replay' ? [Archive.live(dataDir)] : [];
    this.archives = this.own ? [...imported, this.own] : imported;
    this.lastQuotes =
      feed === 'live' ? jsonFile(join(feedDir, 'quotes.json'), 1, z.array(quoteSchema)) : undefined;
  }

  /** After a restart at night, the watchlist still shows the closing prices. */
  restoreQuotes(market: MarketState): void {
    market.publish(this.lastQuotes?.read() ?? []);
  }

  async saveQuotes(market: MarketState): Promise<void> {
    await this.lastQuotes?.write(market.quotes());
  }

  /** Writes new names and bars, and notices those that an import has added. */
  sync(market: MarketState): Promise<void> {
    const synced = this.saving.then(async () => {
      if (this.archives.filter((archive) => archive.changedElsewhere()).length > 0) {
        market.stocks.load(this.archives);
        market.bars.forgetAll();
      }
      if (!this.own) return;
      await market.stocks.save(this.own);
      await market.bars.save(this.own);
    });
    this.saving = synced.catch(() => undefined);
    return synced;
  }
}
