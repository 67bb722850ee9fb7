export * from './credentials';
export * from './finding';
export * from './overview';
export * from './push';
