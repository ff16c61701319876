export const offerErrors = {
  /** `details` holds the offer's id and its status now. */
  offer_closed: 409,
  /** `details` holds the id of the sender's open offer. */
  offer_already_open: 409,
  offer_wrong_party: 403,
  /** It can only be countered or declined. */
  offer_date_passed: 409,
  /** Another buyer has an active sale. The seller gets its id in `details.saleId`. */
  home_under_offer: 409,
  home_sold: 409,
  move_ended: 409,
} as const;
