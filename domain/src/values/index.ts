export * from './area';
export * from './dates';
export * from './money';
export * from './numbers';
export * from './states';
export * from './text';
