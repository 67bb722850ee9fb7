export {
  conditionOf,
  directionOf,
  isPriceLevel,
  measure,
  pastPrice,
  verdictOn,
} from './conditions';
export type { AlertRule, Obstacle } from './conditions';
export { basisOf } from './exDividend';
export * from './judge';
export * from './outlook';
export * from './signals';
export * from './trigger';
