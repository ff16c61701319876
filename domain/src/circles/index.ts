export * from './circle';
export * from './routes';
