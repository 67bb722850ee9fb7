export * from './credentials';
export * from './push';
