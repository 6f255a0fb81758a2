import { z } from 'zod';
import { instantSchema, idSchema, lineSchema } from './common';
import { mediaUrlSchema } from './media';
import { defineRoute } from './route';
import { scanAllowanceSchema } from './scans';
import { subscriptionSchema } from './subscriptions';

export const ROLES = ['member', 'moderator'] as const;
export const SKIN_CONCERNS = [
  'acne',
  'blackheads',
  'clogged_pores',
  'oiliness',
  'dryness',
  'redness',
  'sensitivity',
  'dark_marks',
] as const;

const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'An email address can be at most 254 characters.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address, such as name@example.com.');

const givenPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `A password can be at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const handleSchema = z
  .string()
  .trim()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^\w{3,20}$/, 'Use 3 to 20 letters, digits or underscores.');

const displayNameSchema = lineSchema('A display name', 50).min(1, 'Enter a display name.');

export const disclaimerAcceptedAtSchema = z.iso.datetime({
  offset: true,
  error: 'Accept the disclaimer to create an account.',
});

export const contactHashSchema = z.string().regex(/^[0-9a-f]{64}$/, 'Send SHA-256 hashes only.');

const meSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  /** Null until the profile is set up, like `displayName`. */
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarUrl: mediaUrlSchema.nullable(),
  concerns: z.array(z.enum(SKIN_CONCERNS)),
  scansPublic: z.boolean(),
  routinePublic: z.boolean(),
  /** Whether people who have this member's email or phone number can find them. */
  findable: z.boolean(),
  hasPhone: z.boolean(),
  role: z.enum(ROLES),
  hasPassword: z.boolean(),
  disclaimerAcceptedAt: instantSchema,
  createdAt: instantSchema,
  subscription: subscriptionSchema,
  scanAllowance: scanAllowanceSchema,
});
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: instantSchema,
  me: meSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signUp = defineRoute({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account. 409 `email_taken`.',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    disclaimerAcceptedAt: disclaimerAcceptedAtSchema,
  }),
  reply: sessionSchema,
  status: 201,
});

export const signIn = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with email and password. 401 `wrong_credentials`.',
  access: 'public',
  body: z.object({ email: emailSchema, password: givenPasswordSchema }),
  reply: sessionSchema,
});

export const signOut = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session.',
  access: 'member',
});

export const getMe = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in member, with their subscription and scan allowance.',
  access: 'member',
  reply: meSchema,
});

export const updateMe = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary:
    'Change the profile or privacy options. 409 `handle_taken`; 422 `objectionable_text`, `upload_expired`.',
  access: 'member',
  body: z
    .object({
      handle: handleSchema,
      displayName: displayNameSchema,
      concerns: z.array(z.enum(SKIN_CONCERNS)).max(SKIN_CONCERNS.length),
      scansPublic: z.boolean(),
      routinePublic: z.boolean(),
      avatarKey: idSchema.nullable(),
      findable: z.boolean(),
      /** Of the member's own number. Kept only while they are findable. */
      phoneHash: contactHashSchema.nullable(),
    })
    .partial(),
  reply: meSchema,
});

export const changePassword = defineRoute({
  method: 'PUT',
  path: '/me/password',
  summary: 'Change the password and end every other session.',
  access: 'member',
  body: z.object({ currentPassword: givenPasswordSchema, newPassword: newPasswordSchema }),
});

export const deleteMe = defineRoute({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account at once. Shared products stay, with no creator.',
  access: 'member',
});
