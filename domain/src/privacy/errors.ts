export const privacyErrors = {
  /** An open report about the member must be decided first. */
  purge_held: 409,
} as const;
