import type { IndexDay } from '../indexDay';
import { EVERY_TIME, type Row } from '../rule';
import { gainPct, type Side } from '../side';
import { THRESHOLDS } from '../thresholds';

const T = THRESHOLDS.index;

const wholePercent = ({ now }: IndexDay, side: Side, price: number) =>
  Math.max(Math.floor(gainPct(side, now.prevClose, price)), 0);

export const INDEX_RULES: Row<IndexDay>[] = [
  {
    channel: 'INDEX',
    up: 'RAPID_RISE',
    down: 'RAPID_FALL',
    rest: THRESHOLDS.rest,
    holds: ({ now, trail }, side) =>
      gainPct(side, trail.origin(side.sign, T.rapidWithin), now.price) >= T.rapidPct,
  },
  {
    channel: 'INDEX',
    up: 'TURNED_UP',
    down: 'TURNED_DOWN',
    rest: EVERY_TIME,
    holds: ({ is, was }, { direction }) =>
      is.colour === direction && was.colour !== undefined && was.colour !== direction,
  },
  {
    channel: 'INDEX',
    up: 'WHOLE_PERCENT_UP',
    down: 'WHOLE_PERCENT_DOWN',
    rest: EVERY_TIME,
    holds: (day, side) =>
      wholePercent(day, side, day.is.extremes[side.direction].price) >
      wholePercent(day, side, day.was.extremes[side.direction].price),
  },
  {
    channel: 'INDEX',
    up: 'DAY_HIGH',
    down: 'DAY_LOW',
    rest: EVERY_TIME,
    holds: ({ is, was }, { direction }) =>
      is.extremes[direction].at - was.extremes[direction].at >= T.extremeStoodFor,
  },
];
