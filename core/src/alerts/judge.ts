import { z } from 'zod';
import {
  AUCTION_OPENS,
  beijingDate,
  beijingIso,
  dayNumber,
  MARKET_CLOSES,
  startOfDay,
  timeOfDay,
} from '../calendar';
import type { DayLevels } from '../indicators';
import { isOfToday, isTradeOfToday, keyOf } from '../market';
import {
  ALERT_TYPES,
  levelOf,
  type Alert,
  type AlertChange,
  type FeedKind,
  type Quote,
} from '../model';
import { conditionOf, isPriceLevel, verdictOn } from './conditions';
import { mayBeAdjustedAcross, reviewAfterAdjustment } from './exDividend';
import { seenSchema, widened } from './reach';
import { ruleOf, triggerIdOf, type Adjustment, type Trigger } from './trigger';

/** What is remembered of an active alert between quotes. An edited alert starts afresh. */
export const trackSchema = z.object({
  type: z.enum(ALERT_TYPES),
  level: z.number(),
  armed: z.boolean(),
  seen: seenSchema.optional(),
});
export type Track = z.infer<typeof trackSchema>;

export interface Reading {
  quote: Quote;
  /** Market time. */
  now: number;
  feed: FeedKind;
  /** `loading` while the bars are on their way, and undefined when there are none to be had. */
  levels: DayLevels | 'loading' | undefined;
}

export interface Judgement {
  triggers: Trigger[];
  adjustment?: Adjustment;
  changes: AlertChange[];
  /**
   * The tracks changed in a way that must survive a restart. A high or low that moved without
   * meeting a level need not: judging it again gives the same answer.
   */
  mustSave: boolean;
}

export const appliesTo = (alert: Alert, feed: FeedKind): boolean => (alert.madeOn ?? feed) === feed;

const wasSetAfterTheClose = ({ setAt }: Alert, now: number) =>
  setAt !== undefined && Date.parse(setAt) >= startOfDay(now) + MARKET_CLOSES;

// The review depends only on the day's levels and the alert, so each pair is looked at once.
const reviewed = new WeakMap<Alert, DayLevels>();

function review(active: Alert[], { quote, now, levels }: Reading, judgement: Judgement): Alert[] {
  // Before the auction a feed may still carry yesterday's previous close.
  if (typeof levels !== 'object' || !quote.prevClose || timeOfDay(now) < AUCTION_OPENS)
    return active;
  const due = active.filter((alert) => isPriceLevel(alert.type) && reviewed.get(alert) !== levels);
  if (due.length === 0) return active;
  const basis = { date: beijingDate(now), prevClose: quote.prevClose };
  const found = reviewAfterAdjustment(due, basis.prevClose, levels.history, basis.date);
  for (const alert of due) if (!found?.alerts.includes(alert)) reviewed.set(alert, levels);
  if (!found) return active;

  for (const alert of found.alerts) {
    judgement.changes.push({
      id: alert.id,
      basis,
      ...(found.crossed.includes(alert) && { state: 'PAUSED' }),
    });
  }
  const { code, market } = quote;
  const id = `EX_DIVIDEND:${keyOf(quote)}:${basis.date}:${found.alerts[0]?.id}`;
  judgement.adjustment = { id, code, market, time: now, paused: found.crossed.map(ruleOf) };
  judgement.mustSave = true;
  return active.filter((alert) => !found.crossed.includes(alert));
}

function judgeOne(
  alert: Alert,
  tracks: Map<string, Track>,
  reading: Reading,
  judgement: Judgement,
) {
  const { quote, now, levels } = reading;
  const day = dayNumber(now);
  const level = levelOf(alert);
  let track = tracks.get(alert.id);
  if (track?.type !== alert.type || track.level !== level) {
    track = { type: alert.type, level, armed: true };
    tracks.set(alert.id, track);
  }
  const seen = track.seen?.day === day ? track.seen : undefined;
  if (!seen) {
    // A price level lasts from day to day. Every other condition is about one day's trading.
    if (track.seen && !isPriceLevel(alert.type)) track.armed = true;
    track.seen = widened(undefined, quote, day);
    judgement.mustSave = true;
  }

  // While an alert waits, what it has seen stands still, so a touch meanwhile is not lost.
  if (levels === 'loading' && mayBeAdjustedAcross(alert, quote.prevClose, beijingDate(now))) return;
  const condition = conditionOf(alert, quote, levels === 'loading' ? undefined : levels);
  if (typeof condition === 'string') return;
  const verdict = verdictOn(alert, condition, quote, seen);
  const before = track.seen;
  track.seen = widened(before, quote, day);
  if (verdict && track.seen !== before) judgement.mustSave = true;

  if (verdict && (track.armed || alert.repeat === 'ONCE')) {
    const { code, market } = alert;
    const touched = verdict === 'touched';
    judgement.triggers.push({
      id: triggerIdOf(alert),
      alertId: alert.id,
      code,
      market,
      time: now,
      rule: ruleOf(alert),
      condition,
      touched,
    });
    const lastTriggeredAt = beijingIso(now);
    judgement.changes.push({
      id: alert.id,
      lastTriggeredAt,
      ...(alert.repeat === 'ONCE' && { state: 'TRIGGERED' }),
    });
    if (alert.repeat === 'ONCE') tracks.delete(alert.id);
    judgement.mustSave = true;
  }
  if (track.armed !== !verdict) judgement.mustSave = true;
  track.armed = !verdict;
}

/**
 * Judges one stock's alerts on one new quote, updating `tracks`. The caller applies `changes` to
 * the alerts before the next quote, and drops the track of an alert that is paused or removed.
 */
export function judgeStock(
  alerts: readonly Alert[],
  tracks: Map<string, Track>,
  reading: Reading,
): Judgement {
  const judgement: Judgement = { triggers: [], changes: [], mustSave: false };
  const { quote, now, feed } = reading;
  const traded = isTradeOfToday(quote, now);
  if (!traded && !isOfToday(quote, now)) return judgement;
  const active = alerts.filter((alert) => alert.state === 'ACTIVE' && appliesTo(alert, feed));
  const standing = review(active, reading, judgement);
  if (!traded) return judgement;
  const closed = timeOfDay(now) >= MARKET_CLOSES;
  for (const alert of standing) {
    if (!closed || !wasSetAfterTheClose(alert, now)) judgeOne(alert, tracks, reading, judgement);
  }
  return judgement;
}

export function withAlertChanges(
  alerts: readonly Alert[],
  changes: readonly AlertChange[],
): Alert[] {
  return alerts.map((alert) =>
    changes.reduce<Alert>(
      (changed, change) => (change.id === alert.id ? { ...changed, ...change } : changed),
      alert,
    ),
  );
}
