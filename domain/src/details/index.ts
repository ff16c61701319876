export * from './brief';
export * from './details';
export * from './routes';
