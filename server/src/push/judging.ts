import { MINUTE } from '@stock-voice-alert/core/calendar';
import { keyOf } from '@stock-voice-alert/core/market';
import type { Quote, StockKey } from '@stock-voice-alert/core/model';
import { setImmediate as giveWay, setTimeout as delay } from 'node:timers/promises';
import type { ServerContext } from '../context';
import type { Database } from '../storage/storage';
import { Judge, type Outcome } from './judge';
import { BATCH, JudgeStore } from './judgeStore';

/** Quotes wait this long, so that news of an alert saved just before them has arrived. */
const SETTLE_MS = 50;
/** Listeners' requests get a turn after this much judging. */
const SLICE_MS = 10;
/** Past this the oldest go unjudged. A later quote's high and low still show what they touched. */
const MAX_WAITING = 100_000;

const ASK_EVERY_MS = 20_000;

interface Arrival {
  key: StockKey;
  quote: Quote;
  /** Market time when it arrived. */
  now: number;
}

async function judgeInSlices(judge: Judge, arrivals: Arrival[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  let sliceEnd = 0;
  for (const { key, quote, now } of arrivals) {
    if (performance.now() > sliceEnd) {
      await giveWay();
      sliceEnd = performance.now() + SLICE_MS;
    }
    judge.judge(key, quote, now, outcomes);
  }
  return outcomes;
}

function takeSome(ids: Set<string>): string[] {
  const taken: string[] = [];
  for (const id of ids) {
    if (taken.length === BATCH) break;
    taken.push(id);
    ids.delete(id);
  }
  return taken;
}

/**
 * One server's turn at judging. It does one thing at a time, so what is in memory never races what
 * is being stored. After a failure it is thrown away, and the next starts from what was stored.
 */
export class Judging {
  private readonly changedUsers = new Set<string>();
  private waiting: Arrival[] = [];
  private wake: (() => void) | undefined;

  constructor(
    private readonly context: Pick<ServerContext, 'market' | 'source'>,
    private readonly graceSeconds: number,
  ) {}

  alertsChanged(userId: string): void {
    this.changedUsers.add(userId);
    this.wake?.();
  }

  async run(db: Database, signal: AbortSignal): Promise<void> {
    const { context, graceSeconds, changedUsers } = this;
    const { market, source } = context;
    const judge = new Judge(market);
    const store = new JudgeStore(db, judge, { marketId: market.clock.marketId, graceSeconds });
    const recent = market.clock.now() - MINUTE;
    this.take(
      market
        .quotes()
        .filter((quote) => Date.parse(quote.time) >= recent)
        .map((quote) => ({ key: keyOf(quote), quote })),
    );
    const unsubscribe = market.onQuotes((batch) => this.take(batch));
    signal.addEventListener('abort', () => this.wake?.());
    // A gateway may quote only what is asked for, and a closed app asks for nothing.
    const ask = () => source.asked?.(judge.stocks());
    const asking = setInterval(ask, ASK_EVERY_MS);
    try {
      await store.loadAll();
      ask();
      while (!signal.aborted) {
        if (changedUsers.size + this.waiting.length + judge.unsaved.size === 0) {
          await new Promise<void>((wake) => (this.wake = wake));
        }
        const due = this.waiting.splice(0);
        if (due.length > 0) await delay(SETTLE_MS).then(giveWay);
        if (changedUsers.size > 0) await store.reload(takeSome(changedUsers));
        await this.record(store, await judgeInSlices(judge, due));
        if (judge.unsaved.size > 0) await store.saveTracks(takeSome(judge.unsaved));
      }
    } finally {
      unsubscribe();
      clearInterval(asking);
    }
  }

  private take(batch: readonly Omit<Arrival, 'now'>[]): void {
    const now = this.context.market.clock.now();
    for (const { key, quote } of batch) this.waiting.push({ key, quote, now });
    if (this.waiting.length > MAX_WAITING) this.waiting = this.waiting.slice(-MAX_WAITING / 2);
    this.wake?.();
  }

  /** A user's outcomes stay in one transaction, since the tracks saved with them reflect them all. */
  private async record(store: JudgeStore, outcomes: Outcome[]): Promise<void> {
    const byUser = new Map<string, Outcome[]>();
    for (const one of outcomes) byUser.set(one.userId, [...(byUser.get(one.userId) ?? []), one]);
    const groups = [...byUser.values()];
    while (groups.length > 0) await store.record(groups.splice(0, BATCH).flat());
  }
}
