import { z } from 'zod';
import { instantSchema } from '../api/shapes';

export const ROLES = ['member', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const USER_STATUSES = ['active', 'paused', 'suspended', 'deletionRequested'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const VERIFICATION_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

/** One switch for each kind of notice. The optional kinds come only by mail, and are on unless false. */
export const notificationSettingsSchema = z.object({
  message: z.boolean(),
  offer: z.boolean(),
  connect: z.boolean(),
  viewing: z.boolean().optional(),
  circle: z.boolean().optional(),
  identity: z.boolean().optional(),
  team: z.boolean().optional(),
  dates: z.boolean().optional(),
  digest: z.boolean().optional(),
});
export type NoticeSwitch = keyof NotificationSettings;
export const NOTICE_SWITCHES: NoticeSwitch[] = notificationSettingsSchema.keyof().options;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  role: z.enum(ROLES),
  firstName: z.string(),
  lastInitial: z.string(),
  email: z.string(),
  /** An unconfirmed address is sent codes and nothing else. */
  emailConfirmed: z.boolean(),
  createdAt: instantSchema,
  status: z.enum(USER_STATUSES),
  verificationStatus: z.enum(VERIFICATION_STATUSES),
  pushToken: z.string().nullable(),
  notifications: notificationSettingsSchema,
  /** Whether onboarding has been saved. */
  hasProfile: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** All that one member learns of who another is. */
export const personSchema = z.object({ id: z.string(), firstName: z.string(), lastInitial: z.string() });
export type Person = z.infer<typeof personSchema>;

/** Takes just those fields, from a member or from the columns of a table of members. */
export function personOf<From extends Record<keyof Person, unknown>>(from: From): Pick<From, keyof Person> {
  return { id: from.id, firstName: from.firstName, lastInitial: from.lastInitial };
}

/** "Margaret T.", or "Sukarno" for someone with one name. */
export function displayName(person: Pick<Person, 'firstName' | 'lastInitial'>): string {
  return person.lastInitial ? `${person.firstName} ${person.lastInitial}.` : person.firstName;
}

/** The app reads `role` to hide staff screens. The server trusts only `sub` and `sid`. */
export interface AccessClaims {
  sub: string;
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}
