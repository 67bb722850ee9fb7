import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  beijingDate,
  beijingIso,
  DAY,
  HOUR,
  instantOn,
  isQuiet,
  isSession,
  isTradingDay,
  localMinuteIn,
  nextOpening,
  phaseAt,
  previousTradingDay,
  tradingElapsed,
} from '.';

const at = (text) => Date.parse(`${text}+08:00`);

describe('the calendar', () => {
  it.each([
    [2024, 242],
    [2025, 243],
    [2026, 242],
    [2027, 243],
    [2030, 261],
  ])('gives %i its %i sessions', (year, sessions) => {
    let count = 0;
    for (let day = instantOn(`${year}-01-01`); day < instantOn(`${year + 1}-01-01`); day += DAY)
      count += Number(isTradingDay(day));
    expect(count).toBe(sessions);
  });

  it.each([
    ['09:14:59', 'closed'],
    ['09:15:00', 'auction'],
    ['09:25:00', 'matched'],
    ['09:30:00', 'continuous'],
    ['11:30:00', 'lunch'],
    ['13:00:00', 'continuous'],
    ['14:57:00', 'closingAuction'],
    ['15:00:00', 'closed'],
  ])('calls %s %s', (time, phase) => expect(phaseAt(at(`2026-03-02T${time}`))).toBe(phase));

  it('steps over a holiday in both directions', () => {
    expect(beijingIso(nextOpening(at('2026-02-13T15:00:00')))).toBe('2026-02-24T09:15:00+08:00');
    expect(beijingDate(previousTradingDay(at('2026-02-24T10:00:00')))).toBe('2026-02-13');
  });

  it("follows the server's amendments, but never opens a weekend", () => {
    const amendments = { closed: ['2027-03-01'], open: ['2027-02-05', '2027-02-06'] };
    expect(
      ['2027-03-01', '2027-02-05', '2027-02-06'].map((date) =>
        isTradingDay(instantOn(date), amendments),
      ),
    ).toEqual([false, true, false]);
  });

  it('leaves lunch out of the time traded', () => {
    expect(
      ['09:00', '10:30', '12:00', '14:00', '16:00'].map(
        (time) => tradingElapsed(at(`2026-03-02T${time}`)) / HOUR,
      ),
    ).toEqual([0, 1, 2, 3, 4]);
  });

  it('always finds a next opening that is the edge of a session', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: at('2023-06-01T00:00'), max: at('2028-06-01T00:00') }),
        (instant) => {
          const opening = nextOpening(instant);
          expect([
            opening > instant,
            isSession(phaseAt(opening)),
            isSession(phaseAt(opening - 1)),
          ]).toEqual([true, true, false]);
          expect(Date.parse(beijingIso(instant))).toBe(instant);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('quiet hours', () => {
  it('include the start, exclude the end and wrap midnight', () => {
    const night = { quietStart: '22:00', quietEnd: '07:00' };
    expect([1319, 1320, 0, 419, 420].map((minute) => isQuiet(night, minute))).toEqual([
      false,
      true,
      true,
      true,
      false,
    ]);
    expect(isQuiet({ quietStart: '10:00', quietEnd: '10:00' }, 600)).toBe(false);
    expect(isQuiet({ quietStart: '10:00' }, 601)).toBe(false);
  });

  it("are in the phone's zone", () => {
    expect(localMinuteIn('America/Los_Angeles')(at('2026-03-02T16:05:00'))).toBe(5);
  });
});
