export * from './account';
export * from './classes';
export * from './classroom';
export * from './common';
export * from './errors';
export * from './schedule';
export * from './training';
export * from './vocabulary';
