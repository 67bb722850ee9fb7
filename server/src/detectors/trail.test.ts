import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Trail } from './trail';

const SLOT = 15_000;

it('answers as a list of every price would', () => {
  const step = fc.tuple(fc.integer({ min: 1, max: 1200 }), fc.integer({ min: 1, max: 99 }));
  const start = fc.integer({ min: -600, max: 600 });
  const span = fc.constantFrom(60_000, 180_000, 780_000);
  fc.assert(
    fc.property(start, fc.array(step), span, (first, steps, span) => {
      const prices = [{ clock: first * 1000, price: 50 }];
      const trail = new Trail(first * 1000, 50);
      let clock = first * 1000;
      for (const [seconds, price] of steps) {
        clock += seconds * 1000;
        prices.push({ clock, price });
        trail.record(clock, price);
      }
      const standing = (at: number) => prices.findLast((each) => each.clock <= at)?.price ?? 50;
      const marks = [];
      for (let at = Math.ceil((clock - span) / SLOT) * SLOT; at <= clock; at += SLOT) {
        marks.push(standing(at));
      }
      expect(trail.ago(span)).toBe(marks[0]);
      expect(trail.origin(1, span)).toBe(Math.min(...marks, standing(clock)));
      expect(trail.origin(-1, span)).toBe(Math.max(...marks, standing(clock)));
    }),
    { seed: 3 },
  );
});
