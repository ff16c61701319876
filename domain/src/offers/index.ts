export * from './events';
export * from './lifecycle';
export * from './offer';
export * from './routes';
export * from './swap';
export * from './terms';
