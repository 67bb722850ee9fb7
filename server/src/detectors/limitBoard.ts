import { fromMills } from '@stock-voice-alert/core/market';
import { fiveLevelShares } from '../feed/quoteRules';
import type { Reading } from './reading';
import { atLimit, sharesAt, type Side } from './side';

/** A stock's day at one of its two limits. Times are on the reading's clock. */
export interface LimitBoard {
  /** The seal (封单): the best bid at the limit. Both are 0 while the board is open. */
  shares: number;
  yuan: number;
  /** The largest value of this seal. */
  peakYuan: number;
  sealedAt: number;
  openedAt: number;
  openings: number;
  /** What the latest reading did. */
  change?: 'sealed' | 'opened';
}

export const OPEN_BOARD: LimitBoard = {
  shares: 0,
  yuan: 0,
  peakYuan: 0,
  sealedAt: -Infinity,
  openedAt: -Infinity,
  openings: 0,
};

/** Undefined when the price is at the limit but the feed shows no book. */
function sealShares(side: Side, now: Reading): number | undefined {
  if (!atLimit(side, now)) return now[side.limit] === undefined ? undefined : 0;
  if (fiveLevelShares(now.quote[side.other]) > 0) return 0;
  return sharesAt(now.quote[side.own], now.price) || undefined;
}

/** `unseen` means that what led here was not observed, so its moment is unknown. */
export function nextBoard(
  board: LimitBoard,
  side: Side,
  now: Reading,
  unseen: boolean,
): LimitBoard {
  // In an auction the book shows an indicative match, not a queue.
  const inAuction = now.stage === 'auction' || now.stage === 'closing';
  const shares = inAuction ? undefined : sealShares(side, now);
  if (shares === undefined || (shares === 0 && board.shares === 0)) {
    return board.change ? { ...board, change: undefined } : board;
  }
  const at = unseen ? -Infinity : now.clock;
  if (shares === 0) {
    return { ...OPEN_BOARD, openedAt: at, openings: board.openings + 1, change: 'opened' };
  }
  const yuan = shares * fromMills(now.price);
  return board.shares === 0
    ? { ...board, shares, yuan, peakYuan: yuan, sealedAt: at, change: 'sealed' }
    : { ...board, shares, yuan, peakYuan: Math.max(board.peakYuan, yuan), change: undefined };
}
