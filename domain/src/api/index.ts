export * from './errors';
export * from './events';
export * from './route';
export * from './shapes';
