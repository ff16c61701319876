export const teamErrors = {
  /** A different request of this kind is still open. `details.requestId` names it. */
  request_already_open: 409,
  /** Someone else changed the request after the caller read it. */
  request_changed: 409,
  request_closed: 409,
  no_contact_assigned: 409,
  /** The call would replace an agent or close a search, and the member has not agreed to that. */
  switch_unconfirmed: 409,
} as const;
