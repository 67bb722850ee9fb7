import type { FeedKind, StockKey } from '@stock-voice-alert/core/model';
import type { ServerContext } from '../context';
import type { MarketState } from './marketState';

/** A past day in a state of its own, which starts before the auction and moves when told. */
export interface PastDay {
  market: MarketState;
  /** Ingests every snapshot up to and including this instant. */
  runUntil(instant: number): void;
  /** Far quicker: ingests only the last snapshot up to this instant. */
  skipTo(instant: number): void;
}

/** Where prices come from. A server has one. */
export interface Source {
  feed: FeedKind;
  /** Market time at the start. Left out, it is the wall clock's. */
  startAt?: number;
  /** Market seconds for each real second. */
  rate?: number;
  /** Left out, it follows from the number of stocks that are quoted. */
  wholeMarket?: boolean;
  /** Adds stocks and bars, before any service starts. */
  prepare?(context: ServerContext): void | Promise<void>;
  /** Starts delivering, once every service has subscribed. */
  start?(context: ServerContext): void | Promise<void>;
  stop?(): void | Promise<void>;
  /** Hears which stocks listeners ask for. */
  asked?(keys: readonly StockKey[]): void;
  /** Waits a few seconds for the bars of a stock that has none, if they are on their way. */
  firstBars?(key: StockKey): Promise<void>;
  /** Only the demo market can play a past trading day again. */
  pastDay?(date: string): PastDay;
}
