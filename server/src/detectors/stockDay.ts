import { timeOfDay } from '@stock-voice-alert/core/calendar';
import type { Direction } from '@stock-voice-alert/core/model';
import { nextBoard, OPEN_BOARD, type LimitBoard } from './limitBoard';
import type { Reading } from './reading';
import { atLimit, DOWN, UP } from './side';
import { THRESHOLDS } from './thresholds';
import { Trail } from './trail';

const { noCancelsFrom, lastMinuteFrom } = THRESHOLDS.auction;

/** Orders can be cancelled before 09:20, so prices until then are no base for a move. */
export const canCancel = (reading: Reading): boolean => timeOfDay(reading.time) < noCancelsFrom;

const periodOf = (reading: Reading) =>
  reading.stage !== 'auction' ? 'traded' : canCancel(reading) ? 'cancellable' : 'firm';

/** All that the rules remember of one stock's day. Its size does not grow. */
export class StockDay {
  before: Reading | undefined;
  trail: Trail;
  readonly boards: Record<Direction, LimitBoard> = { up: OPEN_BOARD, down: OPEN_BOARD };
  /** The limit that the indicative price stood at while orders could still be cancelled. */
  readonly probed: Record<Direction, boolean> = { up: false, down: false };
  /** The indicative price as the auction's last minute began. */
  lastMinutePrice: number | undefined;

  constructor(
    public now: Reading,
    unseen: boolean,
    /** Limit-up closes in a row before today. Asked for only at the limit. */
    readonly streak: () => number,
  ) {
    this.trail = new Trail(now.clock, now.price);
    this.note(unseen);
  }

  advance(now: Reading, unseen: boolean): void {
    if (unseen || periodOf(now) !== periodOf(this.now))
      this.trail = new Trail(now.clock, now.price);
    else this.trail.record(now.clock, now.price);
    this.before = unseen ? undefined : this.now;
    this.now = now;
    this.note(unseen);
  }

  private note(unseen: boolean): void {
    const { now, boards, probed } = this;
    boards.up = nextBoard(boards.up, UP, now, unseen);
    boards.down = nextBoard(boards.down, DOWN, now, unseen);
    if (now.stage !== 'auction') return;
    if (timeOfDay(now.time) <= lastMinuteFrom) this.lastMinutePrice = now.price;
    if (!canCancel(now)) return;
    probed.up ||= atLimit(UP, now);
    probed.down ||= atLimit(DOWN, now);
  }
}
