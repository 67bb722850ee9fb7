import {
  breakoutType,
  judgeSignals,
  judgeStock,
  withAlertChanges,
  isPriceLevel,
  type Breakout,
  type Reported,
  type Track,
  type Wanted,
} from '../alerts';
import { beijingDate, beijingIso, dayNumber } from '../calendar';
import type { DayLevels } from '../indicators';
import { idOf } from '../market';
import {
  eventTypesOf,
  HIGH_LOW_WINDOWS,
  levelOf,
  type AlertChange,
  type Channel,
  type Direction,
  type Quote,
  type StockKey,
} from '../model';
import type { AlertQueue } from './alertQueue';
import type { BarsShelf } from './barsShelf';
import { allowsType, allowsWindow } from './eventGates';
import type { EventQueue } from './eventQueue';
import type { ListenerView } from './host';
import type { Ledger } from './ledger';
import type { Memory } from './memory';
import type { Situation } from './situation';

/** Judges each new quote against its own stock's alerts, windows and indicators. */
export class StockWatch {
  private readonly tracks: Map<string, Track>;
  private readonly reported: Map<string, Reported>;
  private wanted?: Wanted | undefined;

  constructor(
    private readonly situation: Situation,
    private readonly ledger: Ledger,
    private readonly bars: BarsShelf,
    private readonly queues: { alerts: AlertQueue; events: EventQueue },
    memory: Memory,
  ) {
    this.tracks = new Map(Object.entries(memory.tracks).map(([id, track]) => [id, { ...track }]));
    this.reported = new Map(Object.entries(memory.reported));
  }

  configure(): void {
    const { situation } = this;
    const active = new Set([...situation.alertsByStock.values()].flat().map(({ id }) => id));
    for (const id of this.tracks.keys())
      if (!active.has(id) && this.tracks.delete(id)) this.ledger.touch();

    const [highsAndLows, indicators] = [
      situation.channel('NEW_HIGH_LOW'),
      situation.channel('INDICATOR'),
    ];
    const windows = (direction: Direction) =>
      highsAndLows && allowsType(highsAndLows, breakoutType(direction))
        ? HIGH_LOW_WINDOWS.filter((days) => allowsWindow(highsAndLows, days))
        : [];
    const crosses = eventTypesOf('INDICATOR').filter(
      (type) => indicators && allowsType(indicators, type),
    );
    this.wanted = (highsAndLows ?? indicators) && {
      up: windows('up'),
      down: windows('down'),
      crosses,
    };
  }

  judge(keys: Iterable<StockKey>): void {
    const { situation } = this;
    const changes: AlertChange[] = [];
    for (const key of keys) {
      const quote = situation.quotes.get(key);
      if (!quote) continue;
      const levels = this.bars.levelsFor(key, quote);
      changes.push(...this.judgeAlerts(key, quote, levels));
      this.judgeWindows(key, quote, levels === 'loading' ? undefined : levels);
    }
    if (changes.length === 0) return;
    this.ledger.changeAlerts(changes);
    situation.configure({
      ...situation.setup,
      alerts: withAlertChanges(situation.setup.alerts, changes),
    });
  }

  /** The server already delivered this firing, so the same spell must not fire here. */
  disarm(alertId: string, firedAt: number): void {
    const alert = this.situation.setup.alerts.find(
      ({ id, state }) => id === alertId && state === 'ACTIVE',
    );
    const day = dayNumber(this.situation.now);
    if (!alert || !(isPriceLevel(alert.type) || dayNumber(firedAt) === day)) return;
    this.tracks.set(alertId, { type: alert.type, level: levelOf(alert), armed: false });
    this.ledger.touch();
  }

  /** What was seen on one market says nothing about another. */
  forgetPrices(): void {
    this.reported.clear();
    for (const track of this.tracks.values()) track.seen = undefined;
  }

  marks(): ListenerView['marks'] {
    const marks: ListenerView['marks'] = {};
    for (const key of this.situation.watched.keys()) {
      const today = this.reported.get(key);
      if (today?.seen.day !== dayNumber(this.situation.now) || today.up + today.down === 0)
        continue;
      marks[key] = { high: today.up || undefined, low: today.down || undefined };
    }
    return marks;
  }

  toStored(): Pick<Memory, 'tracks' | 'reported'> {
    const day = dayNumber(this.situation.now);
    const isCurrent = ([, { seen }]: [string, Reported]) =>
      !this.situation.clock || seen.day === day;
    return {
      tracks: Object.fromEntries([...this.tracks].map(([id, track]) => [id, { ...track }])),
      reported: Object.fromEntries([...this.reported].filter(isCurrent)),
    };
  }

  private judgeAlerts(
    key: StockKey,
    quote: Quote,
    levels: DayLevels | 'loading' | undefined,
  ): AlertChange[] {
    const { alertsByStock, now, clock } = this.situation;
    const alerts = alertsByStock.get(key);
    if (!alerts || !clock) return [];
    const judgement = judgeStock(alerts, this.tracks, { quote, now, levels, feed: clock.feed });
    if (judgement.mustSave) this.ledger.touch();
    if (judgement.adjustment) this.queues.alerts.addAdjustment(judgement.adjustment);
    for (const trigger of judgement.triggers) this.queues.alerts.addTrigger(trigger);
    return judgement.changes;
  }

  private judgeWindows(key: StockKey, quote: Quote, levels: DayLevels | undefined): void {
    const { now, watched } = this.situation;
    if (!this.wanted || !watched.has(key)) return;
    const earlier = this.reported.get(key);
    const signals = judgeSignals(earlier, { quote, now, levels }, this.wanted);
    if (!signals) return;
    this.reported.set(key, signals.reported);
    if (earlier?.seen.day !== signals.reported.seen.day) this.ledger.touch();
    for (const breakout of signals.breakouts)
      this.raise(key, 'NEW_HIGH_LOW', breakoutType(breakout.direction), breakout);
    for (const cross of signals.crosses) this.raise(key, 'INDICATOR', cross);
  }

  private raise(key: StockKey, channel: Channel, eventType: string, breakout?: Breakout): void {
    const { now, clock } = this.situation;
    const days = breakout?.days;
    const id = [clock?.marketId, beijingDate(now), key, eventType, days].join(':');
    this.queues.events.add(
      { ...idOf(key), id, channel, eventType, days, time: beijingIso(now), text: '' },
      breakout,
    );
  }
}
