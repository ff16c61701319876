export const offerErrors = {
  /** `details` holds the offer's id and its status now. */
  offer_closed: 409,
  /** `details` holds the id of the sender's open offer. */
  offer_already_open: 409,
  offer_wrong_party: 403,
} as const;
