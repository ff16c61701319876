export const moderationErrors = {
  /** Another staff member got there first. `details.status` holds what they decided. */
  already_decided: 409,
} as const;
