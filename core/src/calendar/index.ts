export * from './beijingTime';
export * from './quietHours';
export * from './sessions';
export * from './tradingDays';
