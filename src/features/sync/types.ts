import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient, ApiError, ApiErrorCode } from '@/shared/api';

export const SYNC_KINDS = [
  'saveTrip',
  'deleteTrip',
  'saveRoute',
  'deleteRoute',
  'submitPlace',
  'sendFeedback',
  'updateProfile',
] as const;

export type SyncKind = (typeof SYNC_KINDS)[number];

export interface SyncRequest<Payload = unknown> {
  kind: SyncKind;
  /** A record has at most one queued item: a newer request replaces the older one. */
  recordId: string;
  /** The record's name, shown in the list of unsent items. */
  label: string;
  /** Small. Large data stays in files, which the handler reads when it sends. */
  payload: Payload;
}

export interface SyncItem<Payload = unknown> extends SyncRequest<Payload> {
  /** The account that was signed in when the item was queued, or null for a guest. */
  accountId: string | null;
  status: 'waiting' | 'sending' | 'failed';
  errorCode: ApiErrorCode | null;
}

export interface SyncHandler<Payload> {
  payloadSchema: z.ZodType<Payload>;
  /** Idempotent. Uploads media first, then the record. `apiClient` is bound to the item's account. */
  sendItem(item: SyncItem<Payload>, apiClient: ApiClient): Promise<void>;
  /** Reverts the local change when the user discards the item. */
  discardItem?(item: SyncItem<Payload>): Promise<void>;
}

export type SyncAttemptResult =
  { status: 'synced' } | { status: 'waiting' } | { status: 'failed'; error: ApiError };

export interface SyncState {
  /** Unsent items of the current account, oldest first. */
  items: SyncItem[];
}

export interface SyncQueue {
  store: StoreApi<SyncState>;
  restoreState(): Promise<void>;
  /** Call once every feature has restored its state, because handlers read that state. */
  startProcessing(): void;
  /** Replaces the retry timer while Android freezes it. Call on tour events; the cost is constant. */
  sendOverdueItems(): void;
  registerHandler<Payload>(kind: SyncKind, handler: SyncHandler<Payload>): void;
  /** Resolves when the item is stored. `accountId` defaults to the current account. */
  enqueueItem(request: SyncRequest, accountId?: string | null): Promise<void>;
  /** Resolves after the item's next attempt, or at once with `waiting` when offline. */
  awaitAttempt(recordId: string): Promise<SyncAttemptResult>;
  /** For forms: like `awaitAttempt`, but resolves with `waiting` after a timeout. */
  awaitFirstAttempt(recordId: string): Promise<SyncAttemptResult>;
  retryItem(recordId: string): Promise<void>;
  discardItem(recordId: string): Promise<void>;
  deleteAccountData(accountId: string): Promise<void>;
}
