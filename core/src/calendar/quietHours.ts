import type { BroadcastSettings } from '../model';

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The start is included, the end is not, and the span may wrap midnight. */
export function isQuiet(
  { quietStart, quietEnd }: Pick<BroadcastSettings, 'quietStart' | 'quietEnd'>,
  localMinute: number,
): boolean {
  if (!quietStart || !quietEnd) return false;
  const [start, end] = [minutesOf(quietStart), minutesOf(quietEnd)];
  return start <= end
    ? localMinute >= start && localMinute < end
    : localMinute >= start || localMinute < end;
}

/** Gives the minute of the day in an IANA time zone. Throws a RangeError for an unknown zone. */
export function localMinuteIn(timeZone: string): (instant: number) => number {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (instant) => minutesOf(format.format(instant));
}
