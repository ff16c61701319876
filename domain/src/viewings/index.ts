export * from './routes';
export * from './times';
export * from './viewing';
export * from './zones';
