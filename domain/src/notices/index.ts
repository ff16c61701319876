export * from './kinds';
export * from './routes';
export * from './screens';
export * from './waiting';
