export const moderationErrors = {} as const;
