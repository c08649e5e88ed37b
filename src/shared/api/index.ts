export * from './apiClient';
export { ApiError, hasErrorCode, type ApiErrorCode } from './ApiError';
export type * from './generated/types.gen';
export * from './generated/zod.gen';
export * from './sessionStore';
