export * from './quoteChanges';
