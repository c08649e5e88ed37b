import type { Request } from 'express';
import type { Profile } from '../features/accounts/accounts.schema.ts';
import { ApiError } from './errors.ts';
import type { Access } from './operation.ts';

export type FindSessionProfile = (sessionToken: string) => Promise<Profile | null>;

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ApiError('unauthenticated', 'Authorization must be "Bearer <sessionToken>"');
  return token;
}

/** Returns the caller's profile, or null for a guest. Throws if `access` excludes the caller. */
export async function authenticateCaller(
  request: Request,
  access: Access,
  findSessionProfile: FindSessionProfile,
): Promise<Profile | null> {
  if (access === 'public') return null;
  if (access === 'optional' && request.headers.authorization === undefined) return null;

  const profile = await findSessionProfile(getBearerToken(request));
  if (!profile) throw new ApiError('unauthenticated', 'The session is unknown, expired or revoked');
  if (access === 'curator' && profile.role !== 'curator') {
    throw new ApiError('forbidden', 'This operation requires role=curator');
  }
  return profile;
}
