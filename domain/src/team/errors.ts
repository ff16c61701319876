export const teamErrors = {} as const;
