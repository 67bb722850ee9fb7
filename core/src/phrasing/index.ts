export * from './figures';
export * from './tongues';
