export const accountErrors = {
  wrong_credentials: 401,
  /** A refused refresh token: the only failure that signs a member out. */
  session_ended: 401,
  /** `details.purgeAt` holds the purge date. */
  deletion_pending: 403,
  email_taken: 409,
  name_verified: 409,
  mail_unavailable: 503,
} as const;
