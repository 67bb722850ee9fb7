import type { Direction } from '@stock-voice-alert/core/model';
import type { Reading } from './reading';
import { gainPct, SIDES } from './side';
import { THRESHOLDS } from './thresholds';
import { Trail } from './trail';

/** The furthest that an index has gone one way today, and when on the reading's clock. */
interface Extreme {
  price: number;
  at: number;
}

interface Standing {
  extremes: Record<Direction, Extreme>;
  /** The side of the previous close on which it last stood, outside the dead band. */
  colour: Direction | undefined;
}

function standingAfter(now: Reading, last?: Standing): Standing {
  const opening = { price: now.price, at: now.clock };
  const standing = {
    extremes: { up: opening, down: opening, ...last?.extremes },
    colour: last?.colour,
  };
  for (const side of SIDES) {
    for (const price of [now.price, now[side.extreme]]) {
      if (price && side.sign * (price - standing.extremes[side.direction].price) > 0) {
        standing.extremes[side.direction] = { price, at: now.clock };
      }
    }
    if (gainPct(side, now.prevClose, now.price) >= THRESHOLDS.index.deadBandPct) {
      standing.colour = side.direction;
    }
  }
  return standing;
}

/** All that the rules remember of one index's day. */
export class IndexDay {
  trail: Trail;
  is: Standing;
  was: Standing;

  constructor(public now: Reading) {
    this.trail = new Trail(now.clock, now.price);
    this.was = this.is = standingAfter(now);
  }

  advance(now: Reading, unseen: boolean): void {
    if (unseen) this.trail = new Trail(now.clock, now.price);
    else this.trail.record(now.clock, now.price);
    this.now = now;
    this.was = this.is;
    this.is = standingAfter(now, this.was);
  }
}
