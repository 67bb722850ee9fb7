import { join } from 'node:path';
import { latePickSchema } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import { jsonFile, type JsonFile } from '../jsonFile';

const keptPickSchema = latePickSchema.extend({
  /** Ties the pick's prices to bars that later dividends have rescaled. */
  prevClose: z.number().positive().optional(),
  /** The follow-up has seen the next day's close. */
  settled: z.boolean().optional(),
});
export type KeptPick = z.infer<typeof keptPickSchema>;

interface Page {
  picks: readonly KeptPick[];
  file: JsonFile<readonly KeptPick[]> | undefined;
}

/** Each day's picks: in a file for each day, or only in memory when there is no folder. */
export class PickBook {
  private readonly pages = new Map<string, Page>();

  constructor(private readonly folder?: string) {}

  read(date: string): readonly KeptPick[] {
    return this.page(date).picks;
  }

  async write(date: string, picks: readonly KeptPick[]): Promise<void> {
    const { file } = this.page(date);
    this.pages.set(date, { picks, file });
    await file?.write(picks);
  }

  private page(date: string): Page {
    const open = this.pages.get(date);
    if (open) return open;
    const file = this.folder
      ? jsonFile<readonly KeptPick[]>(join(this.folder, `${date}.json`), 1, z.array(keptPickSchema))
      : undefined;
    const page = { picks: file?.read() ?? [], file };
    // Anyone may ask for any date, so empty days take no room.
    if (page.picks.length > 0) this.pages.set(date, page);
    return page;
  }
}
