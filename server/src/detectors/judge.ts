import type { Stage } from './reading';
import type { Finding, Row } from './rule';
import { DOWN, UP } from './side';

/** When each rule last held for one subject, on each side. */
export type LastHeld = Float64Array;

export const neverHeld = (rules: readonly unknown[]): LastHeld =>
  new Float64Array(rules.length * 2).fill(NaN);

/** Runs a table over one subject and gives the rules that have newly come to hold. */
export function judge<Subject>(
  rules: readonly Row<Subject>[],
  subject: Subject,
  { clock, stage }: { clock: number; stage: Stage },
  lastHeld: LastHeld,
): Finding[] {
  const findings: Finding[] = [];
  for (let slot = 0; slot < lastHeld.length; slot++) {
    const rule = rules[slot >> 1];
    const side = slot % 2 === 0 ? UP : DOWN;
    const eventType = rule?.[side.direction];
    if (!rule || !eventType || (rule.stages && !rule.stages.includes(stage))) continue;
    if (!rule.holds(subject, side)) continue;
    const resting = rule.rest > 0 && clock - (lastHeld[slot] ?? NaN) <= rule.rest;
    lastHeld[slot] = clock;
    if (resting) continue;
    findings.push({ channel: rule.channel, eventType, detail: rule.detail?.(subject, side) });
  }
  return findings;
}
