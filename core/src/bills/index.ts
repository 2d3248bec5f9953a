export * from './billStatus';
