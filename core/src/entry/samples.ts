import { conditionOf, directionOf, type AlertRule } from '../alerts/conditions';
import type { DayLevels } from '../indicators';
import { fromMills, tickMills } from '../market';
import { levelOf, type AlertType, type Quote, type Tongue } from '../model';
import { alertSentence, joinClauses, nameWords, ruleWords, worded, type Named } from '../phrasing';

/** Stands in for a stock until the watchlist has a quote to word a read-out from. */
export const EXAMPLE_QUOTE = {
  code: '600000',
  market: 'SH',
  name: '示例股份',
  time: '2026-03-02T10:05:00+08:00',
  price: 12.34,
  prevClose: 12.08,
  open: 12.1,
  high: 12.4,
  low: 12.05,
  volume: 16_800_000,
  amount: 205_000_000,
  turnoverRate: 1.25,
  volumeRatio: 1.8,
  orderRatio: 12.5,
  outerVol: 9_600_000,
  innerVol: 7_200_000,
  mainNetFlow: 15_000_000,
  xlNet: 9_000_000,
  lNet: 6_000_000,
  mNet: -4_000_000,
  sNet: -11_000_000,
} as const satisfies Quote;

const AT_LEVEL: Partial<Record<AlertType, (level: number) => Partial<Quote>>> = {
  TURNOVER_ABOVE: (turnoverRate) => ({ turnoverRate }),
  VOLRATIO_ABOVE: (volumeRatio) => ({ volumeRatio }),
  AMOUNT_ABOVE: (amount) => ({ amount }),
  INFLOW_ABOVE: (level) => ({ mainNetFlow: level }),
  OUTFLOW_ABOVE: (level) => ({ mainNetFlow: -level }),
};

interface AlertSample {
  stock: Named;
  rule: AlertRule;
  quote: Quote | undefined;
  levels: DayLevels | undefined;
  tongue: Tongue;
}

/** What the alert would say if the market just met it. Without the figures for that, its name. */
export function sampleAlertSentence({ stock, rule, quote, levels, tongue }: AlertSample): string {
  const { code, market } = stock;
  const unquoted = { code, market, time: EXAMPLE_QUOTE.time, price: 0 };
  const met: Quote = { ...(quote ?? unquoted), ...AT_LEVEL[rule.type]?.(levelOf(rule)) };
  const condition = conditionOf(rule, met, levels);
  if (typeof condition === 'string') {
    const phrases = [nameWords(stock), ruleWords(stock, rule)];
    return joinClauses(
      phrases.map((phrase) => worded(phrase, tongue)),
      tongue,
    );
  }
  if (condition.trip !== undefined) {
    const tick = tickMills(stock);
    const toTick = directionOf(rule.type) === 'up' ? Math.ceil : Math.floor;
    met.price = fromMills(toTick(condition.trip / tick) * tick);
  }
  return alertSentence({ stock, firing: { rule, condition, touched: false }, quote: met, tongue });
}
