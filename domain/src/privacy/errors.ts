export const privacyErrors = {
  /** An open report about the member must be decided first. */
  purge_held: 409,
  /** Nobody would be left to approve members. */
  last_admin: 409,
} as const;
