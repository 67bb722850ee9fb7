import { dayNumber, MINUTE, SECOND } from '../calendar';
import { BARS_WANTED, DayLevels } from '../indicators';
import { isOfToday } from '../market';
import type { Bar, Quote, StockKey } from '../model';
import { Attempt } from './attempt';
import type { Host } from './host';
import { REQUEST_TIMEOUT } from './poller';
import type { Situation } from './situation';

// A phone allows about five requests a host, and three are held open.
const AT_A_TIME = 2;
const LONGEST_WAIT = 5 * MINUTE;
/** After this many failures a price alert stops waiting to learn whether today is an ex-date. */
const PATIENCE = 3;

interface Shelved {
  failures: number;
  /** Requests that failed or brought no usable bars. */
  misses: number;
  askAt: number;
  attempt?: Attempt<Bar[]> | undefined;
  bars?: Bar[];
  levels?: DayLevels | undefined;
}

/** Fetches each stock's bars once a day, a few at a time, and again while they are missing. */
export class BarsShelf {
  private shelf = new Map<StockKey, Shelved>();
  private day?: number;
  private nextLook = -Infinity;

  constructor(
    private readonly host: Host,
    private readonly situation: Situation,
  ) {}

  /** Stocks with alerts go first. Bars already fetched stay while their stock is watched. */
  configure(): void {
    const { situation } = this;
    const forSignals = situation.channel('NEW_HIGH_LOW') ?? situation.channel('INDICATOR');
    const wanted = new Set([
      ...situation.alertsByStock.keys(),
      ...[...situation.watched.keys()].filter((key) => forSignals ?? this.shelf.has(key)),
    ]);
    for (const [key, { attempt }] of this.shelf) if (!wanted.has(key)) attempt?.abandon();
    this.shelf = new Map(
      [...wanted].map((key) => [
        key,
        this.shelf.get(key) ?? { failures: 0, misses: 0, askAt: -Infinity },
      ]),
    );
    this.nextLook = -Infinity;
  }

  clear(): void {
    for (const { attempt } of this.shelf.values()) attempt?.abandon();
    this.shelf.clear();
    this.configure();
  }

  /** Takes in replies and asks for more. Returns the stocks for which something was learnt. */
  tick(): StockKey[] {
    const { mono, now, clock, offline } = this.situation;
    if (!clock || offline) return [];
    if (this.day !== dayNumber(now)) this.clear();
    this.day = dayNumber(now);
    if (mono < this.nextLook) return [];

    const learnt = [...this.shelf]
      .filter(([, shelved]) => this.settle(shelved))
      .map(([key]) => key);
    let open = [...this.shelf.values()].filter(({ attempt }) => attempt).length;
    this.nextLook = mono + SECOND;
    const wake = () => {
      this.nextLook = -Infinity;
      this.host.wake();
    };
    for (const [key, shelved] of this.shelf) {
      if (open >= AT_A_TIME) break;
      if (shelved.attempt || mono < shelved.askAt) continue;
      open += 1;
      shelved.attempt = new Attempt(
        (reply) => this.host.feed.bars({ key, days: BARS_WANTED }, reply),
        mono + REQUEST_TIMEOUT,
        wake,
      );
    }
    return learnt;
  }

  levelsFor(key: StockKey, quote: Quote): DayLevels | 'loading' | undefined {
    const { now, amendments } = this.situation;
    const shelved = this.shelf.get(key);
    if (!shelved?.bars) return shelved && shelved.failures < PATIENCE ? 'loading' : undefined;
    if (!isOfToday(quote, now)) return undefined;
    if (!shelved.levels?.fits(quote, now)) {
      shelved.levels = new DayLevels(quote, shelved.bars, amendments);
      if (shelved.levels.history.outdated) this.askAgain(shelved);
    }
    return shelved.levels;
  }

  /** Some stock's first request has not been answered yet. */
  get isFilling(): boolean {
    return [...this.shelf.values()].some(({ bars, failures }) => !bars && failures === 0);
  }

  isMissing(key: StockKey): boolean {
    const shelved = this.shelf.get(key);
    if (!shelved) return false;
    return shelved.bars
      ? (shelved.levels?.history ?? shelved).bars?.length === 0
      : shelved.failures > 0;
  }

  private settle(shelved: Shelved): boolean {
    const { mono } = this.situation;
    const outcome = shelved.attempt?.outcome(mono);
    if (!outcome) return false;
    shelved.attempt = undefined;
    if (outcome.result) {
      shelved.bars = outcome.result;
      shelved.levels = undefined;
      shelved.askAt = Infinity;
    } else {
      shelved.failures += 1;
    }
    if (!outcome.result?.length) this.askAgain(shelved);
    return true;
  }

  private askAgain(shelved: Shelved): void {
    shelved.askAt = this.situation.mono + Math.min(SECOND * 2 ** shelved.misses++, LONGEST_WAIT);
  }
}
