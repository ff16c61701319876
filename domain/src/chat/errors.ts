export const chatErrors = {
  /** One of the two has blocked the other. Neither is told which. */
  conversation_blocked: 403,
  /** `details.reason` says why the conversation takes no more messages or offers. */
  conversation_read_only: 409,
} as const;
