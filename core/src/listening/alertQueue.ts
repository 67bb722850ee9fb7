import { directionOf, type Adjustment, type Trigger } from '../alerts';
import { dayNumber, MINUTE, SECOND } from '../calendar';
import { keyOf } from '../market';
import { levelOf, type LogEntry, type StockId, type Tongue } from '../model';
import { adjustmentSentence, alertSentence, logEntryFor } from '../phrasing';
import type { Host, Sentence } from './host';
import type { Ledger } from './ledger';
import type { Unheard } from './memory';
import type { Situation } from './situation';
import type { Outcome, Turn } from './turn';

const LATE_AFTER = MINUTE;
const RETRY_AFTER = 10 * SECOND;

const repeatKey = ({ alertId, rule }: Trigger) => `alert:${alertId}:${rule.type}:${levelOf(rule)}`;

/**
 * The user's alerts and ex-dividend notices. One stays here, and in storage, until it has been heard
 * to its end or the day is over.
 */
export class AlertQueue {
  private waiting: Unheard[];
  private sounding?: Unheard | undefined;
  private retryAt = -Infinity;

  constructor(
    private readonly host: Host,
    private readonly situation: Situation,
    private readonly ledger: Ledger,
    stored: readonly Unheard[],
  ) {
    this.waiting = stored.map((unheard) => ({ ...unheard, late: true }));
    // The log is stored apart, so its row may not have been written.
    for (const { entry } of this.waiting) ledger.record(entry);
  }

  /** Alerts that have not begun to sound. */
  get count(): number {
    return this.waiting.filter((unheard) => unheard !== this.sounding && unheard.trigger).length;
  }

  addTrigger(trigger: Trigger, late = false): void {
    const { situation } = this;
    const { id, alertId } = trigger;
    if (this.holds(id)) return;
    const entry = this.entryFor(trigger);
    const unheard = { entry, trigger, late };
    // An alert that fires once can only fire again because the user asked it to.
    const repeats =
      situation.setup.alerts.find((alert) => alert.id === alertId)?.repeat === 'EVERY';
    const key = repeatKey(trigger);
    const isRepeat =
      repeats &&
      (this.ledger.spoken.has(key, situation.now) ||
        this.waiting.some((twin) => twin.trigger && repeatKey(twin.trigger) === key));
    this.admit(unheard, situation.silence ?? (isRepeat ? 'repeat' : undefined));
    if (!isRepeat) this.notify(entry);
  }

  addAdjustment(adjustment: Adjustment): void {
    if (this.holds(adjustment.id)) return;
    const entry = this.entryFor(adjustment);
    // A paused stop-loss must be told, so this waits out Mute and quiet hours.
    this.admit({ entry, adjustment, late: true });
    this.notify(entry);
  }

  /** Drops what can no longer be told, and marks what is being held up. */
  tidy(): void {
    const { now, silence, paused } = this.situation;
    for (const unheard of this.waiting) {
      if (unheard === this.sounding) continue;
      if (dayNumber(Date.parse(unheard.entry.time)) !== dayNumber(now))
        this.finish(unheard, 'expired');
      else if (silence && !unheard.late) this.finish(unheard, silence);
      else if (paused) unheard.late = true;
    }
  }

  configure(): void {
    const { alerts } = this.situation.setup;
    this.drop('removed', ({ trigger, adjustment }) =>
      trigger
        ? !alerts.some(({ id }) => id === trigger.alertId)
        : !alerts.some((alert) => adjustment && keyOf(alert) === keyOf(adjustment)),
    );
  }

  drop(outcome: Outcome, matches: (unheard: Unheard) => boolean): void {
    for (const unheard of this.waiting)
      if (unheard !== this.sounding && matches(unheard)) this.finish(unheard, outcome);
  }

  turn(): Turn | undefined {
    const { mono } = this.situation;
    if (this.waiting.length === 0 || mono < this.retryAt) return undefined;
    const others = this.waiting.filter((unheard) => unheard !== this.sounding);
    const unheard = others.find(({ adjustment }) => adjustment) ?? others[0];
    if (!unheard) return undefined;
    return {
      id: unheard.entry.id,
      notYet: this.ledger.isSaving(mono),
      word: (tongue) => {
        const sentence = this.sentenceFor(unheard, tongue);
        return {
          sentence,
          begin: () => {
            this.sounding = unheard;
            if (unheard.trigger)
              this.ledger.spoken.note(repeatKey(unheard.trigger), this.situation.now);
          },
          end: (outcome) => this.ended(unheard, outcome),
        };
      },
    };
  }

  toStored(): Unheard[] {
    return this.waiting.map((unheard) => ({ ...unheard }));
  }

  private holds(id: string): boolean {
    return this.waiting.some(({ entry }) => entry.id === id);
  }

  private ended(unheard: Unheard, outcome: Outcome): void {
    this.sounding = undefined;
    if (outcome !== 'heard' && unheard.trigger)
      this.ledger.spoken.forget(repeatKey(unheard.trigger));
    if (outcome !== 'interrupted' && outcome !== 'voiceFailed')
      return this.finish(unheard, outcome);
    unheard.late = true;
    this.ledger.record(unheard.entry, outcome);
    if (outcome === 'voiceFailed') this.retryAt = this.situation.mono + RETRY_AFTER;
  }

  private sentenceFor({ entry, trigger, adjustment, late }: Unheard, tongue: Tongue): Sentence {
    const { situation } = this;
    const key = keyOf(entry as StockId);
    const stock = situation.named(key, entry.name);
    const { source, type, alertId: id, days } = entry;
    if (!trigger)
      return {
        source,
        type,
        key,
        text: adjustmentSentence(stock, adjustment?.paused ?? [], tongue),
      };
    const firedAt = late || situation.now - trigger.time > LATE_AFTER ? trigger.time : undefined;
    const text = alertSentence({
      stock,
      firing: trigger,
      quote: situation.currentQuote(key),
      firedAt,
      tongue,
    });
    return { source, type, key, id, days, text, tone: directionOf(trigger.rule.type) };
  }

  private entryFor(what: Trigger | Adjustment): LogEntry {
    const { situation } = this;
    const key = keyOf(what);
    const entry = logEntryFor(
      what,
      situation.named(key),
      situation.currentQuote(key),
      situation.tongue,
    );
    return { ...entry, feed: situation.clock?.feed };
  }

  private admit(unheard: Unheard, refusal?: Outcome): void {
    this.ledger.record(unheard.entry, refusal);
    if (!refusal) this.waiting = [...this.waiting, unheard];
  }

  private notify(entry: LogEntry): void {
    this.host.notify({ kind: 'trigger', entry, silent: this.situation.silence !== undefined });
  }

  private finish(unheard: Unheard, outcome: Outcome): void {
    this.waiting = this.waiting.filter((other) => other !== unheard);
    this.ledger.record(unheard.entry, outcome);
  }
}
