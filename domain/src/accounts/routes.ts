import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema } from '../api/shapes';
import { calendarDateSchema } from '../values/dates';
import { emailSchema, exactText, lenient, line } from '../values/text';
import { notificationSettingsSchema, userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
/** Of a reset code and a confirmation code. */
export const CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 30;

const passwordSchema = exactText(200, 'Enter your password.').min(1, 'Enter your password.');
const newPasswordSchema = exactText(200, 'Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => password.replace(/\p{Cf}/gu, '').trim().length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters, not counting spaces at either end.`,
  );

const ONE_LETTER = 'Enter just the first letter of your last name.';
const lastInitialSchema = lenient(z.string(ONE_LETTER).regex(/^(\p{L}\p{M}{0,2})?$/u, ONE_LETTER), (text) =>
  text.replace(/[\s.]/g, '').normalize('NFC').toUpperCase(),
);

const CODE_SHAPE = `Enter the ${CODE_LENGTH}-digit code.`;
const codeSchema = lenient(z.string(CODE_SHAPE).regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_SHAPE), (text) =>
  text.replace(/[\s-]/g, ''),
);

/** Someone with one name leaves the initial blank. */
export const nameSchema = z.object({
  firstName: line(50, 'Enter your first name.'),
  lastInitial: lastInitialSchema.default(''),
});
export type PersonName = z.output<typeof nameSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  ...nameSchema.shape,
  acceptedTerms: z
    .boolean('Accept the terms to join.')
    .refine(Boolean, 'Accept the terms to join.')
    .meta({ enum: [true] }),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
  /** Needed only once a refusal has named it. */
  dob: lenient(calendarDateSchema.optional(), (text) => text.trim() || undefined).optional(),
});
export const changeEmailSchema = z.object({ email: emailSchema, password: passwordSchema });
export const confirmEmailSchema = z.object({ code: codeSchema });
export const changePasswordSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

const refreshTokenSchema = z.object({ refreshToken: exactText(200, 'Send the refresh token.') });

export const signedInSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountRoutes = defineRoutes('account', {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server is ready',
    response: doneSchema,
  },
  service: {
    method: 'GET',
    path: '/service',
    access: 'public',
    summary: 'How to reach support, and whether codes can be mailed',
    response: z.object({ supportContact: z.string().nullable(), canSendMail: z.boolean() }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account',
    body: signUpSchema,
    response: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Start a session',
    body: signInSchema,
    response: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Swap a refresh token for new tokens',
    body: refreshTokenSchema,
    response: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'End a session',
    body: refreshTokenSchema,
    response: doneSchema,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'public',
    summary: 'Mail a reset code, if the account exists',
    body: forgotPasswordSchema,
    response: doneSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a password with a reset code, ending every other session',
    body: resetPasswordSchema,
    response: signedInSchema,
  },
  me: { method: 'GET', path: '/me', access: 'account', summary: 'The signed-in user', response: userSchema },
  correctName: {
    method: 'PUT',
    path: '/me/name',
    access: 'member',
    summary: 'Correct my name, until I am verified',
    body: nameSchema,
    response: userSchema,
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    access: 'account',
    summary: 'Change my email, and mail a code that confirms it',
    body: changeEmailSchema,
    response: userSchema,
  },
  resendEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    access: 'account',
    summary: 'Mail the confirmation code again, unless my email is confirmed',
    response: doneSchema,
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/email/confirm',
    access: 'account',
    summary: 'Confirm my email with the code that was mailed to it',
    body: confirmEmailSchema,
    response: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    access: 'account',
    summary: 'Change the password, ending every other session',
    body: changePasswordSchema,
    response: doneSchema,
  },
  saveNotifications: {
    method: 'PUT',
    path: '/me/notifications',
    access: 'member',
    summary: 'Choose which notices to get',
    body: notificationSettingsSchema.partial(),
    response: userSchema,
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    access: 'member',
    summary: "Store this device's push token",
    body: z.object({ pushToken: exactText(4096).nullable() }),
    response: doneSchema,
  },
});
