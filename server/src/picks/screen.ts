import { movingAverages } from '@stock-voice-alert/core/indicators';
import { boardOf, hasTraded, limitRate, toMills } from '@stock-voice-alert/core/market';
import type { Bar, Quote } from '@stock-voice-alert/core/model';
import type { PickTag } from '@stock-voice-alert/core/picks';
import { limitUpCloses } from '../detectors/limitUpCloses';
import { floatOf } from '../detectors/reading';

const YI = 1e8;

/** Every figure of the screen. */
export const SCREEN = {
  gainPct: [3, 5],
  leastVolumeRatio: 1,
  turnoverPct: [5, 10],
  floatCapYuan: [50 * YI, 200 * YI],
  nearHighPct: 0.5,
  limitUpWithinDays: 20,
  mostPicks: 10,
} as const;

const within = (value: number | undefined, [least, most]: readonly [number, number]) =>
  value !== undefined && value >= least && value <= most;

/** Not an index or a fund, and not risk-flagged, delisting or in its first days. */
const isOrdinary = (quote: Quote) =>
  boardOf(quote) !== 'fund' &&
  limitRate(quote) !== undefined &&
  !/ST|^退|退$/.test(quote.name ?? '');

/** The conditions that a pick must meet. A figure that the feed lacks meets none. */
export function qualifies(quote: Quote): boolean {
  const { price, amount, volume } = quote;
  return (
    within(quote.changePct, SCREEN.gainPct) &&
    within(quote.turnoverRate, SCREEN.turnoverPct) &&
    (quote.volumeRatio ?? 0) >= SCREEN.leastVolumeRatio &&
    within(price * (floatOf(quote) ?? 0), SCREEN.floatCapYuan) &&
    hasTraded(quote) &&
    toMills(price) >= toMills((amount ?? NaN) / (volume ?? NaN)) &&
    isOrdinary(quote)
  );
}

export interface Evidence {
  quote: Quote;
  /** The completed bars before the quote's day, on its price scale. */
  bars: readonly Bar[];
  /** The Shanghai Composite's change at that moment. */
  indexPct: number | undefined;
}

/** The average with the price as today's close, and yesterday's. NaN with too few bars. */
function average({ quote, bars }: Evidence, period: number) {
  const closes = [...bars.slice(-period).map((bar) => bar.close), quote.price];
  const averages = movingAverages(closes, period);
  return { today: averages.at(-1) ?? NaN, yesterday: averages.at(-2) ?? NaN };
}

const descending = (values: (number | undefined)[]) =>
  values.slice(1).every((value = NaN, index) => (values[index] ?? NaN) > value);

/** The points add up to 100. */
const REASONS: Record<PickTag, { points: number; holds(evidence: Evidence): boolean }> = {
  AVERAGES_IN_ORDER: {
    points: 15,
    holds: (evidence) =>
      descending([
        evidence.quote.price,
        ...[5, 10, 20].map((days) => average(evidence, days).today),
      ]),
  },
  NEAR_DAY_HIGH: {
    points: 10,
    holds: ({ quote: { price, high } }) => !!high && price >= high * (1 - SCREEN.nearHighPct / 100),
  },
  VOLUME_BUILDING: {
    points: 10,
    holds: ({ quote, bars }) =>
      descending([quote.volume, bars.at(-1)?.volume, bars.at(-2)?.volume]),
  },
  LONG_AVERAGE_RISING: {
    points: 10,
    holds: (evidence) => {
      const { today, yesterday } = average(evidence, 60);
      return today > yesterday;
    },
  },
  RECENT_LIMIT_UP: {
    points: 10,
    holds: ({ quote, bars }) => limitUpCloses(quote, bars, SCREEN.limitUpWithinDays).includes(true),
  },
  RISING_ON_VOLUME: { points: 40, holds: ({ quote }) => qualifies(quote) },
  BEATS_THE_INDEX: {
    points: 5,
    holds: ({ quote, indexPct }) => (quote.changePct ?? NaN) > (indexPct ?? NaN),
  },
};

/** The tags come most telling first. */
export function rate(evidence: Evidence): { score: number; tags: PickTag[] } {
  const tags = (Object.keys(REASONS) as PickTag[]).filter((tag) => REASONS[tag].holds(evidence));
  return { score: tags.reduce((sum, tag) => sum + REASONS[tag].points, 0), tags };
}
