import { boardOf, roundTo } from '@stock-voice-alert/core/market';
import type { MarketEvent, StockKey } from '@stock-voice-alert/core/model';
import { judge, neverHeld, type LastHeld } from './judge';
import type { Reading } from './reading';
import { RULES } from './rules';
import { leaderOf, SectorDay } from './sectorDay';
import { atLimit, gainPct, UP } from './side';
import { sectorEvent } from './wording';

/** Gathers one day's stocks into their sectors, and judges those after each snapshot. */
export class Sectors {
  private readonly sectors = new Map<string, { day: SectorDay; lastHeld: LastHeld }>();
  private leader: SectorDay | undefined;
  private latest: Reading | undefined;

  note(key: StockKey, now: Reading, unseen: boolean): void {
    const name = now.quote.sector;
    if (!name || now.stage === 'auction' || boardOf(now.quote) === 'fund') return;
    let sector = this.sectors.get(name);
    if (!sector) {
      sector = { day: new SectorDay(), lastHeld: neverHeld(RULES.sector) };
      this.sectors.set(name, sector);
    }
    const changePct = gainPct(UP, now.prevClose, now.price);
    sector.day.update(key, { changePct, limitUp: atLimit(UP, now) }, unseen);
    if (now.time >= (this.latest?.time ?? 0)) this.latest = now;
  }

  judge(): MarketEvent[] {
    const { latest } = this;
    if (!latest) return [];
    const ranked = [...this.sectors].filter(([, { day }]) => day.isLargeEnough);
    const last = this.leader;
    this.leader = leaderOf(
      ranked.map(([, { day }]) => day),
      last,
    );
    const overtaken = last !== undefined && last !== this.leader && !last.unseen;
    return ranked.flatMap(([name, { day, lastHeld }]) => {
      day.mark(latest.clock);
      day.tookTheLead = overtaken && day === this.leader;
      const findings = judge(RULES.sector, day, latest, lastHeld);
      const news = day.unseen ? [] : findings;
      day.unseen = false;
      return news.map((found) => sectorEvent(name, roundTo(day.changePct, 2), latest.time, found));
    });
  }
}
