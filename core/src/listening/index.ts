export type * from './host';
export * from './memory';
