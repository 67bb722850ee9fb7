import { keyOf, marketOfCode } from '@stock-voice-alert/core/market';
import {
  alertsSchema,
  broadcastSettingsSchema,
  settingsSchema,
  watchlistSchema,
  type StockId,
} from '@stock-voice-alert/core/model';
import type { DocumentKind, Documents } from '@stock-voice-alert/core/sync';
import { z } from 'zod';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Other clients write a field that is not set as null. */
const withoutNulls = (value: unknown) =>
  isRecord(value)
    ? Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null))
    : value;

function withMarket(given: unknown) {
  const row = withoutNulls(given);
  return isRecord(row) && typeof row.code === 'string'
    ? { market: marketOfCode(row.code), ...row }
    : row;
}

const eachRow = (body: unknown, tidy: (row: unknown) => unknown) =>
  Array.isArray(body) ? body.map(tidy) : body;

const rowsOf = <Row extends StockId>(schema: z.ZodType<Row[]>, nameOf: (row: Row) => string) =>
  z
    .preprocess((body) => eachRow(body, withMarket), schema)
    .superRefine((rows, context) => {
      const names = rows.map(nameOf);
      const index = names.findIndex((name, at) => names.indexOf(name) < at);
      if (index < 0) return;
      context.addIssue({
        code: 'custom',
        path: [index],
        message: `${names[index]} is listed twice`,
      });
    });

/** The broadcast settings may also stand at the top, beside `channels`. */
function inSections(body: unknown) {
  const given = withoutNulls(body);
  if (!isRecord(given)) return body;
  const entries = Object.entries(given);
  const isLoose = ([field]: [string, unknown]) =>
    !given.broadcast && Object.hasOwn(broadcastSettingsSchema.shape, field);
  return {
    ...Object.fromEntries(entries.filter((entry) => !isLoose(entry))),
    broadcast: withoutNulls(given.broadcast ?? Object.fromEntries(entries.filter(isLoose))),
    channels: eachRow(given.channels, withoutNulls),
  };
}

/** What each `PUT` accepts. */
export const BODIES: { [Kind in DocumentKind]: z.ZodType<Documents[Kind]> } = {
  watchlist: rowsOf(watchlistSchema, keyOf),
  alerts: rowsOf(alertsSchema, (alert) => alert.id),
  settings: z.preprocess(inSections, settingsSchema.strict()),
};
