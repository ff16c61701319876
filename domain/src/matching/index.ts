export * from './explanation';
export * from './match';
export * from './matchId';
export * from './plan';
export * from './routes';
export * from './score';
export * from './suitability';
export * from './widening';
