import { dayNumber } from '../calendar';
import type { MarketClock } from '../model';
import type { BarsShelf } from './barsShelf';
import type { Host, ListenerView } from './host';
import type { Situation } from './situation';
import type { StockWatch } from './stockWatch';

export const INITIAL_VIEW: ListenerView = {
  playing: false,
  paused: false,
  muted: false,
  quiet: false,
  onAir: false,
  link: 'connecting',
  feedStale: false,
  marks: {},
  missingBars: [],
};

const ifChanged = <T>(before: T, after: T): T =>
  JSON.stringify(before) === JSON.stringify(after) ? before : after;

const chapterOf = (clock?: MarketClock) =>
  clock && `${clock.marketId} ${clock.phase} ${clock.nextOpen} ${clock.time.slice(0, 10)}`;

/** Shows the engine's state to the screens. A part that has not changed keeps its identity. */
export class ViewPublisher {
  private shown = INITIAL_VIEW;
  private stocksReadOn?: number | undefined;
  private lastClock?: MarketClock | undefined;

  constructor(
    private readonly host: Host,
    private readonly situation: Situation,
    private readonly watch: StockWatch,
    private readonly bars: BarsShelf,
  ) {}

  /** The marks or the bars may have changed. */
  invalidate(): void {
    this.stocksReadOn = undefined;
  }

  publish(own: Pick<ListenerView, 'playing' | 'onAir' | 'only' | 'sentence'>): void {
    const { situation, shown } = this;
    const { paused, muted, quiet, feedStale, offline } = situation;
    let { clock, marks, missingBars } = shown;
    if (situation.clock !== this.lastClock && chapterOf(situation.clock) !== chapterOf(clock))
      clock = situation.clock;
    this.lastClock = situation.clock;
    if (this.stocksReadOn !== dayNumber(situation.now)) {
      this.stocksReadOn = dayNumber(situation.now);
      marks = ifChanged(marks, this.watch.marks());
      missingBars = ifChanged(
        missingBars,
        situation.keys.filter((key) => this.bars.isMissing(key)),
      );
    }
    const { playing, onAir, only, sentence } = own;
    const link = offline ? 'offline' : clock ? 'online' : 'connecting';
    const view: ListenerView = {
      playing,
      onAir,
      only,
      sentence,
      paused,
      muted,
      quiet,
      feedStale,
      link,
      clock,
      marks,
      missingBars,
    };
    for (const field in view) {
      if (view[field as keyof ListenerView] === shown[field as keyof ListenerView]) continue;
      this.shown = view;
      return this.host.show(view);
    }
  }
}
