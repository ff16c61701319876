export const matchingErrors = {
  /** Both have tapped Connect, so there is no waiting Connect to withdraw. */
  already_connected: 409,
  /** I am paused, or my profile is incomplete. */
  not_matching: 409,
  /** I have as many saved homes as a member may keep. */
  saved_homes_full: 409,
} as const;
