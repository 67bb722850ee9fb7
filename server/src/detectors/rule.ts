import type { Channel, EventTypeOf } from '@stock-voice-alert/core/model';
import type { Stage } from './reading';
import type { Side } from './side';

/** One row of the table: a rise's event, the fall's that mirrors it, and when they hold. */
export interface Rule<Subject, C extends Channel = Channel> {
  channel: C;
  up: EventTypeOf<C>;
  down?: EventTypeOf<C>;
  /**
   * How long it must have been false to speak again: `ONCE` a day, or `EVERY_TIME` for a rule
   * that tests a change rather than a state.
   */
  rest: number;
  /** Left out, it runs at any stage. */
  stages?: readonly Stage[];
  holds(subject: Subject, side: Side): boolean;
  /** What is said after the name and the event's label. Left out, it is the day's change. */
  detail?(subject: Subject, side: Side): string;
}

/** A row of any channel, with its types checked against that channel's. */
export type Row<Subject> = { [C in Channel]: Rule<Subject, C> }[Channel];

export const ONCE = Infinity;
export const EVERY_TIME = 0;

export interface Finding {
  channel: Channel;
  eventType: string;
  detail?: string;
  /** The window of a new high or low. */
  days?: number;
  /** It happened between two quotes, and the price has come back. */
  touched?: boolean;
}
