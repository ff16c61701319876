export const verificationErrors = {
  /** Three rejections. Only staff can allow another attempt. */
  verification_locked: 403,
  verification_pending: 409,
  already_verified: 409,
  images_unreadable: 409,
} as const;
