import { dayNumber } from '@stock-voice-alert/core/calendar';
import { CHANNELS, type LogEntry } from '@stock-voice-alert/core/model';

export const LOG_FILTERS = ['ALL', 'ALERTS', ...CHANNELS] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

/** The heading of a day, as an instant on it, or one of its entries. */
export type LogLine = number | { entry: LogEntry; first: boolean; last: boolean };

/** Newest first by when it happened: an alert that the server caught is logged later than that. */
export function logLines(entries: readonly LogEntry[], filter: LogFilter): LogLine[] {
  const shown = entries
    .filter(({ channel = 'ALERTS' }) => filter === 'ALL' || channel === filter)
    .map((entry) => ({ entry, time: Date.parse(entry.time) }))
    .sort((a, b) => b.time - a.time);
  const days = shown.map(({ time }) => dayNumber(time));
  return shown.flatMap(({ entry, time }, at): LogLine[] => {
    const line = { entry, first: days[at - 1] !== days[at], last: days[at + 1] !== days[at] };
    return line.first ? [time, line] : [line];
  });
}
