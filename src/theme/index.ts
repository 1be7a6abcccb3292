export * from './colors';
export * from './domainColors';
export * from './metrics';
export * from './typography';
