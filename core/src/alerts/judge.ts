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
import { isOfToday, isTradeOfToday, keyOf, type History } from '../market';
import { ALERT_TYPES, type Alert, type AlertChange, type FeedKind, type Quote } from '../model';
import { isPriceLevel, isUnknown, verdictOn, type Condition } from './conditions';
import { mayBeAdjustedAcross, reviewAfterAdjustment } from './exDividend';
import { planFor, type Plan } from './plan';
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

function review(
  due: Alert[],
  history: History,
  { quote, now }: Reading,
  judgement: Judgement,
): Alert[] {
  const basis = { date: beijingDate(now), prevClose: quote.prevClose ?? 0 };
  const found = reviewAfterAdjustment(due, basis.prevClose, history, basis.date);
  if (!found) return due;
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
  return due.filter((alert) => !found.crossed.includes(alert));
}

function fire(
  alert: Alert,
  condition: Condition,
  touched: boolean,
  now: number,
  judgement: Judgement,
) {
  const { id, code, market } = alert;
  judgement.triggers.push({
    id: triggerIdOf(alert),
    alertId: id,
    code,
    market,
    time: now,
    rule: ruleOf(alert),
    condition,
    touched,
  });
  judgement.changes.push({
    id,
    lastTriggeredAt: beijingIso(now),
    ...(alert.repeat === 'ONCE' && { state: 'TRIGGERED' }),
  });
  judgement.mustSave = true;
}

function judgeOne(
  alert: Alert,
  { level, condition }: Plan,
  tracks: Map<string, Track>,
  reading: Reading,
  judgement: Judgement,
) {
  const { quote, now, levels } = reading;
  if (timeOfDay(now) >= MARKET_CLOSES && wasSetAfterTheClose(alert, now)) return;
  const day = dayNumber(now);
  let track = tracks.get(alert.id);
  if (track?.type !== alert.type || track.level !== level) {
    track = { type: alert.type, level, armed: true, seen: undefined };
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
  if (typeof condition === 'string' || isUnknown(alert, condition, quote)) return;
  const verdict = verdictOn(alert, condition, quote, seen);
  const before = track.seen;
  track.seen = widened(before, quote, day);
  if (track.armed === !!verdict || (verdict && track.seen !== before)) judgement.mustSave = true;

  if (verdict && (track.armed || alert.repeat === 'ONCE')) {
    fire(alert, condition, verdict === 'touched', now, judgement);
    if (alert.repeat === 'ONCE') tracks.delete(alert.id);
  }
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
  const levels = reading.levels === 'loading' ? undefined : reading.levels;
  // Before the auction a feed may still carry yesterday's previous close.
  const mayReview = levels && quote.prevClose && timeOfDay(now) >= AUCTION_OPENS;

  let due: Alert[] | undefined;
  for (const alert of alerts) {
    if (alert.state !== 'ACTIVE' || !appliesTo(alert, feed)) continue;
    const plan = planFor(alert, quote, levels);
    if (mayReview && plan.awaitsReview) (due ??= []).push(alert);
    else if (traded) judgeOne(alert, plan, tracks, reading, judgement);
  }
  if (!due || !levels) return judgement;
  for (const alert of review(due, levels.history, reading, judgement)) {
    const plan = planFor(alert, quote, levels);
    plan.awaitsReview = false;
    if (traded) judgeOne(alert, plan, tracks, reading, judgement);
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
