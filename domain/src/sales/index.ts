export * from './move';
export * from './routes';
export * from './sale';
