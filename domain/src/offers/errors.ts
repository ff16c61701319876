export const offerErrors = {} as const;
