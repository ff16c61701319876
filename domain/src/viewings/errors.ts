export const viewingErrors = {
  /** The two already have a viewing of this home coming up. `details.viewingId` names it. */
  viewing_already_arranged: 409,
  /** The other member changed it after the caller read it. */
  viewing_changed: 409,
  /** It was cancelled, or its time has passed. `details.status` says which. */
  viewing_closed: 409,
  viewing_not_confirmed: 409,
  /** Only the member who did not propose a time can accept it. */
  viewing_wrong_party: 403,
} as const;
