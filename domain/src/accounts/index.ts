export * from './formerMember';
export * from './routes';
export * from './user';
