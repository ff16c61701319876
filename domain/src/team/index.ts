export * from './contacts';
export * from './move';
export * from './requests';
export * from './routes';
export * from './staffRoutes';
