import {
  AUCTION_MATCHES,
  AUCTION_OPENS,
  MINUTE,
  timeOfDay,
  tradingElapsed,
} from '@stock-voice-alert/core/calendar';
import { changeOf, isIndex, limitsOf, roundTo, toMills } from '@stock-voice-alert/core/market';
import type { Quote, ServedQuote } from '@stock-voice-alert/core/model';
import type { Listing } from './archive';

/** Some feeds update the day's range a snapshot later than the price. */
const RANGE_LAG = 0.005;
const SHARES_IN_A_LOT = 100;
const MINUTES_IN_A_DAY = 240;
const BOOK_LEVELS = 5;

const inAuction = (stamped: number) =>
  timeOfDay(stamped) >= AUCTION_OPENS && timeOfDay(stamped) < AUCTION_MATCHES;

/** Why no exchange could have printed this quote, if so. */
export function impossibility(quote: Quote): string | undefined {
  const { price, high, low, limitUp, limitDown, volume, amount } = quote;
  if (high && low && high < low) return `high ${high} is below low ${low}`;
  if (!price) return undefined;
  if (high && price > high * (1 + RANGE_LAG)) return `price ${price} is above high ${high}`;
  if (low && price < low * (1 - RANGE_LAG)) return `price ${price} is below low ${low}`;
  if (isIndex(quote)) return undefined;
  if (limitUp && toMills(price) > toMills(limitUp)) {
    return `price ${price} is above limitUp ${limitUp}`;
  }
  if (limitDown && toMills(price) < toMills(limitDown)) {
    return `price ${price} is below limitDown ${limitDown}`;
  }
  const meanIfLots = volume && amount ? amount / volume / SHARES_IN_A_LOT : 0;
  return high && low && meanIfLots >= low && meanIfLots <= high
    ? 'volume is in lots, to judge by amount and price: send shares'
    : undefined;
}

export function fiveLevelShares(book: Quote['bids'] = []): number {
  let shares = 0;
  for (let level = 0; level < BOOK_LEVELS; level++) shares += book[level]?.[1] ?? 0;
  return shares;
}

export interface Known {
  listing: Listing;
  /** The stock's previous quote, if it is of the same day. */
  earlier: Quote | undefined;
  usualVolume: number | undefined;
}

// Written out, because a spread that then gains fields is several times slower to make and to read.
const copyOf = (given: Quote, seq: number, { listing, earlier }: Known): ServedQuote =>
  ({
    code: given.code,
    market: given.market,
    name: listing.name,
    sector: listing.sector,
    seq,
    time: given.time,
    price: given.price,
    prevClose: given.prevClose || earlier?.prevClose,
    change: given.change,
    changePct: given.changePct,
    open: given.open,
    high: given.high,
    low: given.low,
    volume: given.volume,
    amount: given.amount,
    turnoverRate: given.turnoverRate,
    volumeRatio: given.volumeRatio,
    orderRatio: given.orderRatio,
    outerVol: given.outerVol,
    innerVol: given.innerVol,
    mainNetFlow: given.mainNetFlow,
    xlNet: given.xlNet,
    lNet: given.lNet,
    mNet: given.mNet,
    sNet: given.sNet,
    limitUp: given.limitUp,
    limitDown: given.limitDown,
    floatShares: listing.floatShares,
    bids: given.bids,
    asks: given.asks,
  }) satisfies Record<keyof ServedQuote, unknown>;

/** Adds what follows from the rest. What cannot be known stays unknown. */
export function completed(given: Quote, stamped: number, seq: number, known: Known): ServedQuote {
  const quote = copyOf(given, seq, known);
  const auction = inAuction(stamped);
  if (auction) {
    const [bid, ask] = [quote.bids?.[0]?.[0], quote.asks?.[0]?.[0]];
    if (bid && bid === ask) quote.price = bid;
    quote.open = 0;
  } else if (quote.price) {
    if (quote.high) quote.high = Math.max(quote.high, quote.price);
    if (quote.low) quote.low = Math.min(quote.low, quote.price);
  }

  if (quote.prevClose || !quote.price) {
    const moved = changeOf(quote);
    quote.change = moved?.change;
    quote.changePct = moved?.changePct;
  }
  if (quote.limitUp === undefined || quote.limitDown === undefined) {
    const limits = limitsOf(quote);
    if (limits?.certain) [quote.limitUp, quote.limitDown] = [limits.up, limits.down];
  }
  if (quote.xlNet !== undefined && quote.lNet !== undefined) {
    quote.mainNetFlow ??= roundTo(quote.xlNet + quote.lNet, 2);
  }
  if (!auction) completeRatios(quote, stamped, known);
  return quote;
}

function completeRatios(quote: Quote, stamped: number, { usualVolume }: Known): void {
  const { volume, floatShares } = quote;
  const [bid, ask] = [fiveLevelShares(quote.bids), fiveLevelShares(quote.asks)];
  if (quote.bids && quote.asks && bid + ask > 0) {
    quote.orderRatio ??= roundTo(((bid - ask) / (bid + ask)) * 100, 2);
  }
  if (volume === undefined) return;
  if (floatShares) quote.turnoverRate ??= roundTo((volume / floatShares) * 100, 2);
  if (volume > 0 && usualVolume) {
    const minutes = Math.max(tradingElapsed(stamped) / MINUTE, 1);
    quote.volumeRatio ??= roundTo(volume / minutes / (usualVolume / MINUTES_IN_A_DAY), 2);
  }
}
