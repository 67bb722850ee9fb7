import type { DayLevels } from '../indicators';
import { levelOf, type Alert, type Quote } from '../model';
import { conditionOf, isPriceLevel, type Condition, type Obstacle } from './conditions';

/** What an alert comes to on one day, worked out once so that a quote costs a comparison. */
export interface Plan {
  levels: DayLevels | undefined;
  prevClose: number | undefined;
  level: number;
  condition: Condition | Obstacle;
  /** It is a price level that has not been checked against these bars for an adjustment. */
  awaitsReview: boolean;
}

// An alert is replaced, never changed in place, so an edited one finds no plan here.
const plans = new WeakMap<Alert, Plan>();

export function planFor(alert: Alert, quote: Quote, levels: DayLevels | undefined): Plan {
  const { prevClose } = quote;
  let plan = plans.get(alert);
  if (!plan || plan.levels !== levels || plan.prevClose !== prevClose) {
    const condition = conditionOf(alert, quote, levels);
    plan = {
      levels,
      prevClose,
      condition,
      level: levelOf(alert),
      awaitsReview: isPriceLevel(alert.type),
    };
    plans.set(alert, plan);
  }
  return plan;
}
