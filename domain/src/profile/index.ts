export * from './features';
export * from './homes';
export * from './mustHaves';
export * from './places';
export * from './profile';
export * from './property';
export * from './routes';
export * from './timeframe';
