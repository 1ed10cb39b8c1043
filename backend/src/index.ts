export * from './account/functions';
export * from './commands/functions';
export * from './jobs/functions';
export * from './members/functions';
export * from './notifications/functions';
export * from './reports/functions';
