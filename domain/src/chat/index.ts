export * from './conversation';
export * from './events';
export * from './message';
export * from './routes';
