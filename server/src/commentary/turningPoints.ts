import { MINUTE } from '@stock-voice-alert/core/calendar';
import type { StockKey } from '@stock-voice-alert/core/model';
import type { Breadth, IndexLevel, Overview, SectorMove } from './overview';

/** An index that hovers around its previous close has not turned. */
const DEAD_BAND_PCT = 0.1;
const LEAST_LEAD_PCT = 0.5;
const LEAD_MARGIN_PCT = 0.2;
const LEAST_ROUND_FIGURE = 1e8;
const LARGEST_STEP = 5e11;
/** Beyond this, turnover grew because more stocks are counted and not because more was traded. */
const MOST_NEW_STOCKS = 0.02;
/** How long an index, and each other kind of turning point, rests after it was told. */
const INDEX_REST = 5 * MINUTE;
const TOPIC_REST = 10 * MINUTE;

export type Turn =
  | { topic: 'turn'; indexes: IndexLevel[] }
  | { topic: 'leader'; breadth: Breadth; sector: SectorMove; former: string }
  | { topic: 'turnover'; breadth: Breadth; passed: number };

/** How things stood when the listener last heard of them. */
export interface Turns {
  signs: Partial<Record<StockKey, number>>;
  leader?: string;
  turnover?: { passed: number; stocks: number };
  /** By index, or by topic. */
  toldAt: Record<string, number>;
}

export const NO_TURNS: Turns = { signs: {}, toldAt: {} };

/** The highest of 1亿, 2亿, 5亿, 10亿 and so on that is passed, then each 5000亿. */
export function roundFigureBelow(amount: number): number {
  if (amount >= LARGEST_STEP) return Math.floor(amount / LARGEST_STEP) * LARGEST_STEP;
  if (amount < LEAST_ROUND_FIGURE) return 0;
  const power = 10 ** (String(Math.floor(amount)).length - 1);
  return power * ([5, 2].find((step) => amount >= step * power) ?? 1);
}

const signOf = ({ changePct }: IndexLevel) =>
  Math.abs(changePct) >= DEAD_BAND_PCT ? Math.sign(changePct) : 0;

function challengerTo(leader: string, { sectors }: Breadth): SectorMove | undefined {
  const [best] = sectors;
  const held = sectors.find(({ name }) => name === leader);
  if (!best || !held) return undefined;
  return best.changePct >= Math.max(LEAST_LEAD_PCT, held.changePct + LEAD_MARGIN_PCT)
    ? best
    : undefined;
}

/**
 * The first sight of a thing only notes it. An index or a leader that turns during a rest is told
 * afterwards if it still holds; a round figure passed during a rest is old news by then.
 */
export function turningPoints(before: Turns, { now, indexes, breadth }: Overview) {
  const turns: Turns = { ...before, signs: { ...before.signs }, toldAt: { ...before.toldAt } };
  const found: Turn[] = [];
  const isRested = (subject: string, rest: number) =>
    now - (before.toldAt[subject] ?? -Infinity) >= rest;
  const tell = (turn: Turn): boolean => {
    if (!isRested(turn.topic, TOPIC_REST)) return false;
    turns.toldAt[turn.topic] = now;
    found.push(turn);
    return true;
  };

  const turned = indexes.filter(
    (index) =>
      signOf(index) * (before.signs[index.key] ?? 0) < 0 && isRested(index.key, INDEX_REST),
  );
  if (turned.length > 0) found.push({ topic: 'turn', indexes: turned });
  for (const index of indexes) {
    if (turned.includes(index)) turns.toldAt[index.key] = now;
    if (turned.includes(index) || !before.signs[index.key]) turns.signs[index.key] = signOf(index);
  }
  if (!breadth) return { turns, found };

  const [best] = breadth.sectors;
  const former = before.leader;
  if (former && breadth.sectors.some(({ name }) => name === former)) {
    const sector = challengerTo(former, breadth);
    if (sector && tell({ topic: 'leader', breadth, sector, former })) turns.leader = sector.name;
  } else {
    turns.leader = best && best.changePct >= LEAST_LEAD_PCT ? best.name : undefined;
  }

  if (breadth.turnover !== undefined) {
    const last = before.turnover;
    const passed = Math.max(roundFigureBelow(breadth.turnover), last?.passed ?? 0);
    const stocks = breadth.stocks.length;
    if (last && passed > last.passed && stocks <= last.stocks * (1 + MOST_NEW_STOCKS)) {
      tell({ topic: 'turnover', breadth, passed });
    }
    turns.turnover = { passed, stocks };
  }
  return { turns, found };
}
