import type { Adjustment, Trigger } from '../alerts';
import { beijingIso } from '../calendar';
import type { LogEntry, Quote, Tongue } from '../model';
import { adjustmentSentence, alertSentence } from './alerts';
import type { Named } from './names';

/** The Event Log's row for a firing or an ex-dividend review, not yet heard. A push carries its text. */
export function logEntryFor(
  what: Trigger | Adjustment,
  stock: Named,
  quote: Quote | undefined,
  tongue: Tongue,
): LogEntry {
  const { id, code, market, time } = what;
  const row = { id, code, market, name: stock.name, time: beijingIso(time), spoken: false };
  if ('paused' in what) {
    return {
      ...row,
      source: 'status',
      type: 'EX_DIVIDEND',
      text: adjustmentSentence(stock, what.paused, tongue),
    };
  }
  const { alertId, rule } = what;
  const text = alertSentence({ stock, firing: what, quote, tongue });
  return { ...row, source: 'alert', type: rule.type, days: rule.days, alertId, text };
}
