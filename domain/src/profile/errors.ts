export const profileErrors = {
  too_many_photos: 409,
} as const;
