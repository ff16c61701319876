export const profileErrors = {} as const;
