import type { Breakout } from '../alerts';
import { SECOND } from '../calendar';
import { idOf } from '../market';
import type { LogEntry, MarketEvent, Tongue, UnspokenReason } from '../model';
import { breakoutSentence, crowdSentence, eventSentence, type Named } from '../phrasing';
import {
  concernsWatchlist,
  isOutsideItsWindow,
  passesSwitches,
  repeatKeyOf,
  stockKeyOf,
} from './eventGates';
import type { Sentence } from './host';
import type { Ledger } from './ledger';
import type { WaitingEvent } from './memory';
import type { Situation } from './situation';
import type { Outcome, Turn } from './turn';

export type Lane = 'watchlist' | 'market';
const LIFETIME = { watchlist: 60 * SECOND, market: 30 * SECOND };
const MARKET_SLOTS = 5;
/** More new highs and lows than this at once are told as a summary. */
const CROWD = 3;

/** One sentence's worth: a single event, or a crowd that broke one window in one direction. */
type Slot = WaitingEvent[];

/** Events that passed their switches, in two lanes, each oldest first. */
export class EventQueue {
  private readonly lanes: Record<Lane, Slot[]>;
  private reserved?: Slot;

  constructor(
    private readonly situation: Situation,
    private readonly ledger: Ledger,
    stored: readonly WaitingEvent[],
  ) {
    this.lanes = { watchlist: stored.map((waiting) => [waiting]), market: [] };
    this.gatherCrowds();
  }

  get slots(): number {
    return this.lanes.watchlist.length + this.lanes.market.length;
  }

  add(event: MarketEvent, breakout?: Breakout): void {
    const { situation } = this;
    if (!passesSwitches(event, situation)) return;
    const lane = concernsWatchlist(event, situation) ? 'watchlist' : 'market';
    const expiresAt =
      Math.min(Date.parse(event.time), situation.now) +
      LIFETIME[lane] * (situation.clock?.rate ?? 1);
    const waiting = { event, breakout, expiresAt, entry: this.entryFor(event, breakout) };
    const refusal = this.obstacleTo(waiting) ?? (this.isRepeat(event) ? 'repeat' : undefined);
    this.ledger.record(waiting.entry, refusal);
    if (refusal) return;
    this.lanes[lane].push([waiting]);
    if (breakout) this.gatherCrowds();
    if (this.lanes.market.length > MARKET_SLOTS) this.evictOldest('market');
  }

  /** Drops what has expired or been silenced. */
  tidy(): void {
    if (this.slots > 0) this.drop((waiting) => this.obstacleTo(waiting));
  }

  configure(): void {
    this.drop(({ event }) => (passesSwitches(event, this.situation) ? undefined : 'removed'));
  }

  drop(reasonFor: (waiting: WaitingEvent) => UnspokenReason | undefined): void {
    for (const lane of ['watchlist', 'market'] as const) {
      if (!this.lanes[lane].some((slot) => slot.some(reasonFor))) continue;
      const stays = (waiting: WaitingEvent) => {
        const reason = reasonFor(waiting);
        if (reason) this.ledger.record(waiting.entry, reason);
        return !reason;
      };
      this.lanes[lane] = this.lanes[lane]
        .map((slot) => slot.filter(stays))
        .filter((slot) => slot.length > 0);
    }
  }

  /** Returns whether there was one. The event whose audio is awaited stays, or a flood would starve it. */
  evictOldest(lane: Lane): boolean {
    const slots = this.lanes[lane];
    const [evicted] = slots.splice(slots[0] === this.reserved && slots.length > 1 ? 1 : 0, 1);
    for (const { entry } of evicted ?? []) this.ledger.record(entry, 'queueFull');
    return evicted !== undefined;
  }

  /** `moreToCome` holds new highs and lows back while other stocks' bars are still arriving. */
  turn(lane: Lane, moreToCome?: (waiting: WaitingEvent) => boolean): Turn | undefined {
    const slot = this.lanes[lane].find(
      ([first]) => first && !(first.breakout && moreToCome?.(first)),
    );
    const first = slot?.[0];
    if (!slot || !first) return undefined;
    return {
      id: `${first.entry.id}+${slot.length}`,
      reserve: () => (this.reserved = slot),
      word: (tongue) => ({
        sentence:
          slot.length > 1
            ? this.summaryOf(slot, first, tongue)
            : this.sentenceFor(first.event, first.breakout, tongue),
        begin: () => {
          this.lanes[lane] = this.lanes[lane].filter(([other]) => other !== first);
          for (const { event } of slot)
            this.ledger.spoken.note(repeatKeyOf(event), this.situation.now);
          this.ledger.touch();
        },
        end: (outcome) => this.ended(slot, outcome),
      }),
    };
  }

  toStored(): WaitingEvent[] {
    return this.lanes.watchlist.flat();
  }

  private ended(slot: Slot, outcome: Outcome): void {
    for (const { entry, event } of slot) {
      this.ledger.record(entry, outcome);
      if (outcome !== 'heard' && outcome !== 'skipped')
        this.ledger.spoken.forget(repeatKeyOf(event));
    }
  }

  private obstacleTo({ event, expiresAt }: WaitingEvent): UnspokenReason | undefined {
    const { now, silence } = this.situation;
    if (isOutsideItsWindow(event, now)) return 'outsideAuction';
    return silence ?? (now > expiresAt ? 'expired' : undefined);
  }

  private isRepeat(event: MarketEvent): boolean {
    const key = repeatKeyOf(event);
    const queued = [...this.lanes.watchlist, ...this.lanes.market].flat();
    return (
      this.ledger.spoken.has(key, this.situation.now) ||
      queued.some((twin) => repeatKeyOf(twin.event) === key)
    );
  }

  private gatherCrowds(): void {
    const waiting = this.lanes.watchlist.flat();
    if (waiting.filter(({ breakout }) => breakout).length <= CROWD) return;
    const slots = new Map<unknown, Slot>();
    for (const each of waiting) {
      const group = each.breakout ? `${each.breakout.direction}${each.breakout.days}` : each;
      slots.set(group, [...(slots.get(group) ?? []), each]);
    }
    this.lanes.watchlist = [...slots.values()];
  }

  private stockOf(event: MarketEvent): Named | undefined {
    const key = event.channel === 'SECTOR' && event.sectorName ? undefined : stockKeyOf(event);
    return key && this.situation.named(key, event.name);
  }

  private sentenceFor(
    event: MarketEvent,
    breakout: Breakout | undefined,
    tongue: Tongue,
  ): Sentence {
    const key = stockKeyOf(event);
    const stock = this.stockOf(event);
    const text =
      breakout && stock && key
        ? breakoutSentence(stock, breakout, this.situation.currentQuote(key), tongue)
        : eventSentence(event, stock, tongue);
    return { source: 'event', type: event.eventType, key, days: event.days, text };
  }

  private summaryOf(slot: Slot, { event, breakout }: WaitingEvent, tongue: Tongue): Sentence {
    const stocks = slot.flatMap((waiting) => this.stockOf(waiting.event) ?? []);
    const text = crowdSentence(stocks, breakout?.direction ?? 'up', breakout?.days ?? 0, tongue);
    return { source: 'event', type: event.eventType, days: event.days, text };
  }

  private entryFor(event: MarketEvent, breakout: Breakout | undefined): LogEntry {
    const { text, key } = this.sentenceFor(event, breakout, this.situation.tongue);
    const { id, time, channel, eventType: type, days } = event;
    const name = this.stockOf(event)?.name ?? event.sectorName;
    return {
      ...(key && idOf(key)),
      id,
      time,
      channel,
      type,
      days,
      name,
      text,
      feed: this.situation.clock?.feed,
      source: 'event',
      spoken: false,
    };
  }
}
