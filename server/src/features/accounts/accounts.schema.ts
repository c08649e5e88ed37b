import { z } from 'zod';
import {
  createTextSchema,
  languageSchema,
  timestampSchema,
  tokenSchema,
  travelModeSchema,
} from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const triggerRadiusSchema = z.int().min(30).max(300).nullable().describe('Null means Auto.');

const profileSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    displayName: z.string(),
    role: z.enum(['user', 'curator']).meta({ id: 'Role' }),
    defaultMode: travelModeSchema,
    triggerRadiusM: triggerRadiusSchema,
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

const sessionSchema = z
  .object({ sessionToken: z.string(), profile: profileSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

const magicLinkRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'MagicLinkRequest' });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

const verifySignInRequestSchema = z
  .union([
    z.object({ token: tokenSchema }),
    z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    }),
  ])
  .meta({ id: 'VerifySignInRequest' });
export type VerifySignInRequest = z.infer<typeof verifySignInRequestSchema>;

const appleSignInRequestSchema = z
  .object({
    identityToken: createTextSchema(1, 8000).describe(
      'Its `nonce` claim is the unaltered value from POST /auth/apple/nonce.',
    ),
    authorizationCode: createTextSchema(1, 1000)
      .nullish()
      .describe('Exchanged for the token that is revoked when the account is deleted.'),
    displayName: createTextSchema(0, MAX_DISPLAY_NAME_LENGTH).nullish(),
  })
  .meta({ id: 'AppleSignInRequest' });
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

const updateProfileRequestSchema = z
  .object({
    displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH),
    defaultMode: travelModeSchema,
    triggerRadiusM: triggerRadiusSchema,
  })
  .partial()
  .meta({ id: 'UpdateProfileRequest' });
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

const sessionResponses = { 200: { description: 'A new session.', schema: sessionSchema } };
const profileResponses = { 200: { description: "The caller's profile.", schema: profileSchema } };

export const accountOperations = defineOperations({
  requestMagicLink: {
    method: 'post',
    path: '/auth/magic',
    summary: 'Send a sign-in link and code by e-mail',
    access: 'public',
    rateLimit: 'signIn',
    body: magicLinkRequestSchema,
    responses: { 202: { description: 'Sent, whether or not the account exists.' } },
    errorCodes: ['mail_unavailable'],
  },
  verifySignIn: {
    method: 'post',
    path: '/auth/verify',
    summary: "Exchange the link's token, or the address and code, for a session",
    access: 'public',
    rateLimit: 'signIn',
    body: verifySignInRequestSchema,
    responses: sessionResponses,
    errorCodes: ['invalid_sign_in_token', 'invalid_sign_in_code', 'account_scheduled_for_deletion'],
  },
  createAppleNonce: {
    method: 'post',
    path: '/auth/apple/nonce',
    summary: 'Issue a single-use nonce for Sign in with Apple',
    access: 'public',
    rateLimit: 'signIn',
    responses: {
      200: {
        description: 'The nonce to pass to Apple.',
        schema: z.object({ nonce: z.string() }).meta({ id: 'AppleNonce' }),
      },
    },
  },
  signInWithApple: {
    method: 'post',
    path: '/auth/apple',
    summary: "Exchange Apple's identity token for a session",
    access: 'public',
    rateLimit: 'signIn',
    body: appleSignInRequestSchema,
    responses: sessionResponses,
    errorCodes: ['invalid_apple_token', 'account_scheduled_for_deletion', 'apple_unavailable'],
  },
  signOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the current session',
    access: 'user',
    responses: { 204: { description: 'Revoked.' } },
  },
  getProfile: {
    method: 'get',
    path: '/me',
    summary: "Get the caller's profile",
    access: 'user',
    responses: profileResponses,
  },
  updateProfile: {
    method: 'patch',
    path: '/me',
    summary: "Change the caller's settings",
    access: 'user',
    body: updateProfileRequestSchema,
    responses: profileResponses,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: "Schedule the caller's account for deletion",
    description: 'Sessions and share links end at once. The data is erased after 14 days.',
    access: 'user',
    responses: { 204: { description: 'Scheduled.' } },
  },
});
