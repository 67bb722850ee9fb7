import { beijingIso, isTradingDay, MINUTE, SECOND } from '@stock-voice-alert/core/calendar';
import type { NewsItem, NewsKind } from '@stock-voice-alert/core/model';
import type { MarketState } from '../feed/marketState';
import { copyOf } from './bulletins';
import { type Copy, textOf } from './copy';
import { DEMO_ANGLES } from './demoStories';
import { type Breadth, type Overview, overviewOf } from './overview';
import { isOnceADay, isWorthALook, NEW_DAY, nextBulletins } from './rundown';
import { YesterdaysTurnover } from './yesterday';

/** In market time. A whole market's overview is too much work to repeat for every batch. */
const LOOK_EVERY = 3 * SECOND;
const DEMO_STORY_EVERY = { HOT: 3 * MINUTE, FINANCE: 4 * MINUTE };

const ID_PREFIX = 'commentary:';
export const isCommentary = ({ id }: NewsItem): boolean => id.startsWith(ID_PREFIX);

/** Follows the market through one day, and writes the items that are due. */
export class Commentator {
  readonly date: string;
  private readonly yesterday: YesterdaysTurnover;
  private readonly written = new Map<string, { count: number; at: number }>();
  private rundown = NEW_DAY;
  private lookedAt = -Infinity;

  constructor(private readonly market: MarketState) {
    this.date = market.clock.today();
    this.yesterday = new YesterdaysTurnover(market);
  }

  look(): NewsItem[] {
    const { clock } = this.market;
    const now = clock.now();
    if (now - this.lookedAt < LOOK_EVERY || !isTradingDay(now, clock.amendments)) return [];
    if (!isWorthALook(this.rundown, now)) return [];

    const overview = this.survey(now);
    // Until there is something to go on, the very next quote is worth a look.
    if (overview.breadth || overview.indexes.length > 0) this.lookedAt = now;
    const { rundown, bulletins } = nextBulletins(this.rundown, overview);
    this.rundown = rundown;
    const items = bulletins.map((bulletin) => {
      const copy = copyOf(bulletin, overview, this.nextTurn(bulletin.topic, now));
      // A set piece has one id a day, so that a restart cannot give it again.
      const name = isOnceADay(bulletin) ? bulletin.topic : `${bulletin.topic}-${now}`;
      return this.item('LIVE', name, now, copy);
    });
    const { breadth } = overview;
    return breadth?.scope === 'simulated' ? [...items, ...this.demoStories(breadth, now)] : items;
  }

  private survey(now: number): Overview {
    const { amountOf, isComplete } = this.yesterday.forOneLook();
    const overview = overviewOf({
      now,
      quotes: this.market.quotes(),
      simulated: this.market.clock.feed === 'demo',
      amountYesterday: amountOf,
    });
    if (overview.breadth && !isComplete()) overview.breadth.turnoverYesterday = undefined;
    return overview;
  }

  /** The first look gives every angle, so that no tab starts empty. Then they take turns. */
  private demoStories(breadth: Breadth, now: number): NewsItem[] {
    return (['HOT', 'FINANCE'] as const).flatMap((kind) => {
      const last = this.written.get(kind);
      if (last && now - last.at < DEMO_STORY_EVERY[kind]) return [];
      const turn = this.nextTurn(kind, now);
      return DEMO_ANGLES[kind].flatMap((angle, index, angles) => {
        const copy = !last || index === (turn - 1) % angles.length ? angle(breadth) : undefined;
        return copy ? this.item(kind, `${kind}${index}-${now}`, now, copy) : [];
      });
    });
  }

  private nextTurn(topic: string, now: number): number {
    const count = this.written.get(topic)?.count ?? 0;
    this.written.set(topic, { count: count + 1, at: now });
    return count;
  }

  private item(kind: NewsKind, name: string, now: number, copy: Copy): NewsItem {
    const id = `${ID_PREFIX}${this.market.clock.marketId}:${this.date}:${name}`;
    return { id, kind, time: beijingIso(now), ...textOf(copy) };
  }
}
