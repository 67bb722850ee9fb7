export * from './sentences';
export * from './tags';
