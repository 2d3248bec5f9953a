export * from './parseBoleto';
export type * from './types';
