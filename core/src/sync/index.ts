export { subjectOf } from './alerts';
export * from './documents';
export * from './exchange';
export { isSame, type Merged } from './threeWay';
