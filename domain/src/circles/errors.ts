export const circleErrors = {
  too_many_invitations: 409,
} as const;
