import { THRESHOLDS } from './thresholds';
import { Trail } from './trail';

export interface Member {
  changePct: number;
  limitUp: boolean;
}

/** A sector's day, as the equal-weighted mean of the members that have traded. */
export class SectorDay {
  /** Moves only when a known member does, so that one more member is no move. */
  level = 0;
  trail: Trail | undefined;
  limitUps = 0;
  /** Set for the judgement in which it overtook the last leader. */
  tookTheLead = false;
  /** Since the last judgement its figures changed by something that was not seen to happen. */
  unseen = false;
  private totalPct = 0;
  private readonly members = new Map<string, Member>();

  get changePct(): number {
    return this.totalPct / this.members.size;
  }

  get isLargeEnough(): boolean {
    return this.members.size >= THRESHOLDS.sector.leastMembers;
  }

  update(key: string, member: Member, unseen: boolean): void {
    const last = this.members.get(key);
    this.members.set(key, member);
    const moved = member.changePct - (last?.changePct ?? 0);
    this.totalPct += moved;
    if (last && !unseen) this.level += moved / this.members.size;
    this.limitUps += Number(member.limitUp) - Number(last?.limitUp ?? false);
    this.unseen ||= unseen && (!last || member.limitUp);
  }

  mark(clock: number): void {
    if (this.trail) this.trail.record(clock, this.level);
    else this.trail = new Trail(clock, this.level);
  }
}

/** The best sector, unless it is too weak or too close to the one that already leads. */
export function leaderOf(
  sectors: readonly SectorDay[],
  leader: SectorDay | undefined,
): SectorDay | undefined {
  const { leadPct, leadMarginPct } = THRESHOLDS.sector;
  const [best, second] = sectors.toSorted((a, b) => b.changePct - a.changePct);
  if (!best || !second) return leader;
  if (!leader) return best;
  return best.changePct >= Math.max(leadPct, leader.changePct + leadMarginPct) ? best : leader;
}
