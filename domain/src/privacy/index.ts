export * from './dataExport';
export * from './deletion';
export * from './routes';
