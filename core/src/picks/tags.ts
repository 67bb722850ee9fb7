import { CLOSING_AUCTION_OPENS, hm } from '../calendar';
import type { Label } from '../model';

/** Stocks are picked in this part of the day, while they can still be bought at a known price. */
export const PICKING = { from: hm(14, 30), until: CLOSING_AUCTION_OPENS } as const;

/** The reasons that a pick's `tags` name. */
export const PICK_TAGS = {
  RISING_ON_VOLUME: { zh: '放量上涨', en: 'Rising on volume' },
  AVERAGES_IN_ORDER: { zh: '均线多头', en: 'Averages in rising order' },
  NEAR_DAY_HIGH: { zh: '接近日内高点', en: "Near the day's high" },
  VOLUME_BUILDING: { zh: '量能递增', en: 'Volume building' },
  LONG_AVERAGE_RISING: { zh: '60日线向上', en: '60-day average rising' },
  RECENT_LIMIT_UP: { zh: '近期涨停', en: 'Recent limit-up' },
  BEATS_THE_INDEX: { zh: '强于大盘', en: 'Beats the index' },
} as const satisfies Record<string, Label>;
export type PickTag = keyof typeof PICK_TAGS;

/** A tag from a newer server is shown as it is. */
export const pickTagLabel = (tag: string): Label =>
  Object.hasOwn(PICK_TAGS, tag) ? PICK_TAGS[tag as PickTag] : { zh: tag, en: tag };
