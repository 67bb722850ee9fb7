import { SECOND } from '../calendar';
import { Attempt } from './attempt';
import type { Cancel, Reply } from './host';

export const HOLD_SECONDS = 8;
export const REQUEST_TIMEOUT = 10 * SECOND;
const LONGEST_BACKOFF = 5 * SECOND;

export const backoffAfter = (failures: number): number =>
  Math.min(250 * 2 ** failures, LONGEST_BACKOFF);

/** Keeps one request open, and backs off after a failure. */
export class Poller<T> {
  /** In a row. */
  failures = 0;
  private attempt?: Attempt<T>;
  private notBefore = -Infinity;
  private askedAt = -Infinity;

  constructor(private readonly wake: () => void) {}

  /** The reply, once. */
  take(mono: number): T | undefined {
    const outcome = this.attempt?.outcome(mono);
    if (!outcome) return undefined;
    this.attempt = undefined;
    this.failures = outcome.result === undefined ? this.failures + 1 : 0;
    this.notBefore = this.failures > 0 ? mono + backoffAfter(this.failures) : -Infinity;
    return outcome.result;
  }

  /** The reply had nothing new. A server or proxy that will not hold a request is asked once a second. */
  rest(): void {
    this.notBefore = this.askedAt + SECOND;
  }

  isDue(mono: number): boolean {
    return !this.attempt && mono >= this.notBefore;
  }

  ask(mono: number, call: (reply: Reply<T>) => Cancel): void {
    this.askedAt = mono;
    this.attempt = new Attempt(call, mono + REQUEST_TIMEOUT, this.wake);
  }

  /** Drops the open request and any wait, so that the next tick asks again. */
  restart(): void {
    this.attempt?.abandon();
    this.attempt = undefined;
    this.notBefore = -Infinity;
  }
}
