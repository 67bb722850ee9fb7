import { boardOf, tickMills, toMills } from '@stock-voice-alert/core/market';
import { lots } from '@stock-voice-alert/core/phrasing';
import { fiveLevelShares } from '../../feed/quoteRules';
import { floatOf, type Reading } from '../reading';
import { EVERY_TIME, type Row } from '../rule';
import { atLimit, DOWN, moved, touchedLimit, UP, type Side } from '../side';
import type { StockDay } from '../stockDay';
import { THRESHOLDS } from '../thresholds';
import { opened, seal, sealed, WITH_A_QUEUE } from './limitRadar';

const T = THRESHOLDS.stock;

const origin = ({ trail }: StockDay, side: Side) => trail.origin(side.sign, T.fastWithin);

const movedFast = (day: StockDay, side: Side) =>
  moved(side, day.now, origin(day, side), day.now.price, T.fastPct);

function madeNewExtreme({ now, before }: StockDay, side: Side): boolean {
  const [extreme, last] = [now[side.extreme], before?.[side.extreme]];
  return extreme !== undefined && last !== undefined && side.sign * (extreme - last) > 0;
}

function turnedAround(day: StockDay, side: Side): boolean {
  const earlier = day.trail.ago(T.fastWithin + T.priorWithin);
  return moved(side === UP ? DOWN : UP, day.now, earlier, origin(day, side), T.priorPct);
}

const added = (now: Reading, before: Reading, field: 'volume' | 'outerVol' | 'innerVol') =>
  (now.quote[field] ?? NaN) - (before.quote[field] ?? NaN);

/** Snapshots show no single trades, so this is all that one side took between two of them. */
function activeShares({ now, before }: StockDay, side: Side): number {
  if (before?.stage !== 'continuous' || now.time - before.time > T.bigTradeWithin) return 0;
  const volume = added(now, before, 'volume');
  const reported = added(now, before, side === UP ? 'outerVol' : 'innerVol');
  // The split may lag and then catch up, so it never counts for more than the volume.
  if (!Number.isNaN(reported)) return Math.min(reported, volume);
  const offer = before.quote[side.other]?.[0]?.[0];
  return offer && side.sign * (now.price - toMills(offer)) >= 0 ? volume : 0;
}

function hasLargeOrders({ now }: StockDay, side: Side): boolean {
  const shares = fiveLevelShares(now.quote[side.own]);
  const least = Math.min(
    T.largeOrderShares,
    (floatOf(now.quote) ?? Infinity) * T.largeOrderOfFloat,
  );
  if (shares <= least || atLimit(side, now)) return false;
  // A cheap, heavily traded stock has that much on both sides all day.
  const facing = fiveLevelShares(now.quote[side.other]);
  return facing > 0 && shares >= facing * T.largeOrderTimesOtherSide;
}

/** The exchanges' price cage: the furthest price at which an order is accepted now. */
function cageEdge(now: Reading, side: Side): number | undefined {
  const offer = now.quote[side.other]?.[0]?.[0];
  const board = boardOf(now.quote);
  if (!offer || board === 'fund') return undefined;
  const tick = tickMills(now.quote);
  const ticks = toMills(offer) / tick;
  const percent = board === 'beijing' ? 5 : 2;
  const byPercent = Math.abs(Math.round((ticks * (100 + side.sign * percent)) / 100) - ticks);
  return (ticks + side.sign * Math.max(byPercent, board === 'star' ? 0 : 10)) * tick;
}

export const STOCK_RULES: Row<StockDay>[] = [
  {
    channel: 'STOCK',
    up: 'ROCKET_LAUNCH',
    down: 'ACCELERATING_FALL',
    stages: ['continuous'],
    rest: THRESHOLDS.rest,
    holds: (day, side) => madeNewExtreme(day, side) && movedFast(day, side),
  },
  {
    channel: 'STOCK',
    up: 'QUICK_REBOUND',
    down: 'HIGH_LEVEL_DIVE',
    stages: ['continuous'],
    rest: THRESHOLDS.rest,
    holds: (day, side) =>
      movedFast(day, side) && day.now.price !== day.now[side.extreme] && turnedAround(day, side),
  },
  {
    channel: 'STOCK',
    up: 'BIG_BUY_TRADE',
    down: 'BIG_SELL_TRADE',
    stages: ['continuous'],
    rest: T.bigTradeRest,
    holds: (day, side) =>
      activeShares(day, side) > (floatOf(day.now.quote) ?? Infinity) * T.bigTradeOfFloat,
    detail: (day, side) => `约${lots(Math.round(activeShares(day, side) / 100) * 100).zh}`,
  },
  {
    channel: 'STOCK',
    up: 'LARGE_BUY_ORDER',
    down: 'LARGE_SELL_ORDER',
    stages: ['continuous'],
    rest: T.largeOrderRest,
    holds: hasLargeOrders,
    detail: ({ now }, side) =>
      `五档共${lots(Math.round(fiveLevelShares(now.quote[side.own]) / 100) * 100).zh}`,
  },
  {
    channel: 'STOCK',
    up: 'PRICE_CAGE_TOUCHING_LIMIT_UP',
    down: 'PRICE_CAGE_TOUCHING_LIMIT_DOWN',
    stages: ['continuous'],
    rest: T.cageRest,
    holds: ({ now }, side) =>
      side.sign * ((cageEdge(now, side) ?? NaN) - (now[side.limit] ?? NaN)) >= 0 &&
      !touchedLimit(side, now),
  },
  {
    channel: 'STOCK',
    up: 'SEALED_LIMIT_UP',
    down: 'SEALED_LIMIT_DOWN',
    stages: WITH_A_QUEUE,
    rest: EVERY_TIME,
    holds: sealed,
    detail: seal,
  },
  {
    channel: 'STOCK',
    up: 'LIMIT_UP_OPENED',
    down: 'LIMIT_DOWN_OPENED',
    stages: WITH_A_QUEUE,
    rest: EVERY_TIME,
    holds: opened,
  },
];
