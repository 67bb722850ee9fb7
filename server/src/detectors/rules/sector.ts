import { EVERY_TIME, ONCE, type Row } from '../rule';
import type { SectorDay } from '../sectorDay';
import { THRESHOLDS } from '../thresholds';

const T = THRESHOLDS.sector;

export const SECTOR_RULES: Row<SectorDay>[] = [
  {
    channel: 'SECTOR',
    up: 'RAPID_RISE',
    down: 'RAPID_FALL',
    rest: THRESHOLDS.rest,
    holds: ({ level, trail }, { sign }) =>
      trail !== undefined && sign * (level - trail.origin(sign, T.rapidWithin)) >= T.rapidPct,
  },
  {
    channel: 'SECTOR',
    up: 'TAKES_THE_LEAD',
    stages: ['continuous'],
    rest: EVERY_TIME,
    holds: (sector) => sector.tookTheLead,
  },
  {
    channel: 'SECTOR',
    up: 'LIMIT_UP_WAVE',
    rest: ONCE,
    holds: (sector) => sector.limitUps >= T.limitUps,
    detail: (sector) => `已有${sector.limitUps}只`,
  },
];
