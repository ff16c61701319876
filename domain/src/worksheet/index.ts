export * from './dutyCalculators';
export * from './routes';
export * from './worksheet';
