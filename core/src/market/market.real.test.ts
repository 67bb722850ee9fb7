import { expect, it } from 'vitest';
import { computeLimits, parseStockId } from '.';
import { instantOn, isTradingDay } from '../calendar';
import { filesIn, rowsOf } from './realData.testkit';

it("agrees with the exchange's calendar on every day", () => {
  const days = rowsOf('reference/sse_calendar_2024-2026.csv');
  expect(days).toHaveLength(1096);
  expect(
    days.filter(({ cal_date, is_open }) => isTradingDay(instantOn(cal_date)) !== (is_open === '1')),
  ).toEqual([]);
});

it('computes the limit prices that the exchange recorded', () => {
  const recorded = filesIn('ticks')
    .map((file) => rowsOf(file)[0])
    .filter(({ limitUp }) => limitUp)
    .map(({ code, prevClose, limitUp, limitDown }) => [code, prevClose, limitUp, limitDown]);
  for (const { time, code, high_limit, low_limit } of rowsOf('minute/limits_2022-03.tsv')) {
    const file = filesIn('minute').find(
      (name) => name.includes(code.slice(0, 6)) && name.includes('_1d_'),
    );
    const before = file && rowsOf(file).findLast(({ date }) => date < time);
    if (before) recorded.push([code, before.close, high_limit, low_limit]);
  }
  expect(recorded).toHaveLength(23);
  for (const [code, prevClose, up, down] of recorded) {
    expect(computeLimits(parseStockId(code), Number(prevClose))).toMatchObject({
      up: Number(up),
      down: Number(down),
    });
  }
});

it("computes limits that no stock's trades passed on a whole market day, bar new listings", () => {
  const rows = rowsOf('daily/whole_market_2026-04-15.csv');
  const passed = rows.filter(({ ts_code, name, pre_close, high, low }) => {
    const limits = computeLimits({ ...parseStockId(ts_code), name }, Number(pre_close));
    return limits?.certain && (Number(high) > limits.up || Number(low) < limits.down);
  });
  expect(rows.length).toBeGreaterThan(5000);
  expect(passed.map(({ name }) => name)).toEqual([]);
});
