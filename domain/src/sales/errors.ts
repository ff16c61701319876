export const saleErrors = {
  /** The sale is no longer active. `details.status` is what it is now. */
  sale_closed: 409,
  /** The seller has yet to choose between several accepted offers. */
  sale_contested: 409,
  /** That half of the move has a sale here, so it cannot have been done elsewhere. */
  sale_under_way: 409,
  move_unfinished: 409,
} as const;
