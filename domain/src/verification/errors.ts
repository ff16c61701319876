export const verificationErrors = {} as const;
