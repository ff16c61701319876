export const matchingErrors = {} as const;
