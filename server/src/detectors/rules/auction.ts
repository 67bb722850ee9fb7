import { fromMills } from '@stock-voice-alert/core/market';
import { money } from '@stock-voice-alert/core/phrasing';
import { crossingPrice, type Reading } from '../reading';
import { ONCE, type Row } from '../rule';
import { atLimit, moved, sharesAt, type Side } from '../side';
import { canCancel, type StockDay } from '../stockDay';
import { THRESHOLDS } from '../thresholds';

const T = THRESHOLDS.auction;

const matchedYuan = ({ quote }: Reading) => quote.amount ?? (quote.volume ?? 0) * quote.price;

/** Before the match it is the book's second level. Afterwards it is what is left at that price. */
function unmatchedYuan(now: Reading, side: Side): number {
  const book = now.quote[side.own];
  const crossing = now.stage === 'auction' && crossingPrice(now.quote);
  return (crossing ? (book?.[1]?.[1] ?? 0) : sharesAt(book, now.price)) * fromMills(now.price);
}

const unmatched = ({ now }: StockDay, side: Side) => `未匹配${money(unmatchedYuan(now, side)).zh}`;

export const AUCTION_RULES: Row<StockDay>[] = [
  {
    channel: 'AUCTION',
    up: 'LIMIT_UP_PROBING',
    down: 'LIMIT_DOWN_PROBING',
    stages: ['auction', 'match'],
    rest: ONCE,
    holds: ({ now, probed }, side) => probed[side.direction] && !atLimit(side, now),
  },
  {
    channel: 'AUCTION',
    up: 'RAPID_RISE',
    down: 'RAPID_FALL',
    stages: ['auction'],
    rest: ONCE,
    holds: ({ now, trail }, side) =>
      !canCancel(now) &&
      moved(side, now, trail.origin(side.sign, T.rapidWithin), now.price, T.rapidPct),
  },
  {
    channel: 'AUCTION',
    up: 'LIMIT_UP_GRABBING',
    down: 'LIMIT_DOWN_RUSH',
    stages: ['auction', 'match'],
    rest: ONCE,
    holds: ({ now }, side) => !canCancel(now) && atLimit(side, now) && unmatchedYuan(now, side) > 0,
    detail: unmatched,
  },
  {
    channel: 'AUCTION',
    up: 'AUCTION_GRABBING',
    down: 'AUCTION_DUMPING',
    stages: ['match'],
    rest: ONCE,
    holds: ({ now, lastMinutePrice }, side) =>
      lastMinutePrice !== undefined &&
      moved(side, now, lastMinutePrice, now.price, T.grabPct) &&
      matchedYuan(now) >= T.grabYuan,
  },
  {
    channel: 'AUCTION',
    up: 'BIG_GAP_UP',
    down: 'BIG_GAP_DOWN',
    stages: ['match'],
    rest: ONCE,
    holds: ({ now }, side) => moved(side, now, now.prevClose, now.price, T.gapPct),
  },
  {
    channel: 'AUCTION',
    up: 'LARGE_BID_ONE_REMAINDER',
    down: 'LARGE_ASK_ONE_REMAINDER',
    stages: ['match'],
    rest: ONCE,
    holds: ({ now }, side) =>
      matchedYuan(now) > 0 &&
      unmatchedYuan(now, side) >= Math.max(T.remainderYuan, matchedYuan(now)),
    detail: unmatched,
  },
];
