import type { ServedQuote, StockKey } from '@stock-voice-alert/core/model';
import { changeBetween } from '@stock-voice-alert/core/wire';
import type { MarketState } from './marketState';

interface Texts {
  quote: ServedQuote;
  previous?: ServedQuote;
  whole?: string;
  change?: string;
}

/** The latest quotes as JSON. Thousands of listeners may want the same one, so each is made once. */
export class QuoteTexts {
  private readonly texts = new Map<StockKey, Texts>();

  constructor(market: MarketState) {
    market.onQuotes((batch) => {
      for (const { key, quote, previous } of batch) this.texts.set(key, { quote, previous });
    });
  }

  /**
   * Without the order book and the float. For a client that has everything up to `heldSeq`, and
   * so has the quote before this one, only the change.
   */
  of(key: StockKey, quote: ServedQuote, heldSeq = -1): string {
    let texts = this.texts.get(key);
    if (texts?.quote !== quote) this.texts.set(key, (texts = { quote }));
    if (texts.previous && texts.previous.seq <= heldSeq) {
      return (texts.change ??= JSON.stringify(changeBetween(texts.previous, quote)));
    }
    return (texts.whole ??= JSON.stringify({
      ...quote,
      bids: undefined,
      asks: undefined,
      floatShares: undefined,
    }));
  }
}
