export * from './billStatus';
export * from './grouping';
export * from './recurrence';
