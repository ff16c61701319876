export * from './reports';
export * from './safetyRoutes';
export * from './staff';
export * from './staffRoutes';
export * from './listing';
