import {
  directionOf,
  outlookOf,
  verdictOn,
  type AlertRule,
  type Track,
} from '@stock-voice-alert/core/alerts';
import { dayNumber } from '@stock-voice-alert/core/calendar';
import type { DayLevels } from '@stock-voice-alert/core/indicators';
import type { Alert, Quote } from '@stock-voice-alert/core/model';

/** More than the rounding of any price. */
const MARGIN = 0.002;
const NOT_A_PRICE = {};

/**
 * The quotes that cannot change a set of alerts, which are nearly all quotes. It only ever decides
 * that judging can be skipped: whatever comes near a level goes to the core's evaluator.
 */
export class Calm {
  private floor = 0;
  private ceiling = Infinity;
  private otherRules: AlertRule[] | undefined;

  /** Made straight after the alerts were judged, and good for as long as `levels` are. */
  constructor(
    alerts: readonly Alert[],
    tracks: ReadonlyMap<string, Track>,
    quote: Quote,
    now: number,
    readonly levels: DayLevels,
  ) {
    for (const alert of alerts) {
      if (alert.state !== 'ACTIVE') continue;
      const track = tracks.get(alert.id);
      // Its first trade of the day, or the quote that re-arms it, may come at any price.
      if (!track?.armed || track.seen?.day !== dayNumber(now)) this.ceiling = -Infinity;
      else this.avoid(alert, quote);
    }
  }

  covers(quote: Quote): boolean {
    const { price, high = price, low } = quote;
    return (
      Math.max(price, high) < this.ceiling &&
      Math.min(price, low || price) > this.floor &&
      !this.otherRules?.some((rule) => verdictOn(rule, NOT_A_PRICE, quote))
    );
  }

  private avoid(alert: Alert, quote: Quote): void {
    const { price, waiting } = outlookOf(alert, quote, this.levels);
    if (price === undefined) {
      // What keeps the others waiting changes only with the levels.
      if (!waiting || waiting === 'unknownField') (this.otherRules ??= []).push(alert);
    } else if (directionOf(alert.type) === 'up') {
      this.ceiling = Math.min(this.ceiling, price - MARGIN);
    } else this.floor = Math.max(this.floor, price + MARGIN);
  }
}
