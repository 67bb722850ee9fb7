export * from './candles';
export * from './readings';
