import type { SettingsService } from '@/features/settings';
import type { SyncQueue } from '@/features/sync';
import {
  ApiError,
  zProfile,
  zUpdateProfileRequest,
  type Profile,
  type UpdateProfileRequest,
} from '@/shared/api';
import type { CoreServices } from '@/shared/services/coreServices';
import { logRejection } from '@/shared/utils/errors';
import type { SessionRepository } from './session.repository';

export interface ProfileSyncDependencies extends CoreServices {
  settingsService: SettingsService;
  syncQueue: SyncQueue;
}

/** Keeps the display name, default mode and trigger radius equal on the phone and the server. */
interface ProfileSync {
  updateProfile(changes: UpdateProfileRequest): Promise<void>;
  refreshProfile(): Promise<void>;
  mergeSettingsAfterSignIn(profile: Profile): Promise<void>;
}

export function createProfileSync(
  { sessionStore, apiClient, settingsService, syncQueue }: ProfileSyncDependencies,
  sessionRepository: SessionRepository,
): ProfileSync {
  function hasUnsentChanges(): boolean {
    return syncQueue.store.getState().items.some((item) => item.kind === 'updateProfile');
  }

  async function updateProfile(changes: UpdateProfileRequest): Promise<void> {
    const currentProfile = sessionStore.getState().profile;
    if (!currentProfile) return;
    const profile = { ...currentProfile, ...changes };
    sessionStore.setState({ profile });
    const { id, displayName, defaultMode, triggerRadiusM } = profile;
    // An Apple account can have an empty name, which the server does not accept in an update.
    const payload = { displayName: displayName || undefined, defaultMode, triggerRadiusM };
    await syncQueue.enqueueItem({
      kind: 'updateProfile',
      recordId: id,
      label: displayName,
      payload,
    });
    await sessionRepository.writeProfile(profile);
  }

  function applyProfileSettings({ defaultMode, triggerRadiusM }: Profile): Promise<void> {
    return settingsService.updateSettings({ defaultMode, triggerRadiusM });
  }

  async function uploadChangedSettings(): Promise<void> {
    const { profile } = sessionStore.getState();
    const { defaultMode, triggerRadiusM } = settingsService.store.getState();
    if (profile?.defaultMode === defaultMode && profile.triggerRadiusM === triggerRadiusM) return;
    await updateProfile({ defaultMode, triggerRadiusM });
  }

  syncQueue.registerHandler('updateProfile', {
    payloadSchema: zUpdateProfileRequest,
    sendItem: ({ payload }, client) =>
      client.sendRequest({ method: 'PATCH', path: '/me', body: payload }),
  });
  settingsService.store.subscribe(() =>
    logRejection('Queueing profile settings', uploadChangedSettings()),
  );

  return {
    updateProfile,

    async refreshProfile() {
      const session = sessionStore.getState();
      if (!session.sessionToken || hasUnsentChanges()) return;
      try {
        const profile = await apiClient.fetchJson({ path: '/me' }, zProfile);
        // A sign-out or a local change during the request is newer than its response.
        if (sessionStore.getState() !== session) return;
        sessionStore.setState({ profile });
        await Promise.all([applyProfileSettings(profile), sessionRepository.writeProfile(profile)]);
      } catch (error) {
        // Offline, the stored profile stays in use.
        if (!(error instanceof ApiError)) throw error;
      }
    },

    async mergeSettingsAfterSignIn(profile) {
      const hasDefaultSettings = profile.defaultMode === 'bike' && profile.triggerRadiusM === null;
      if (hasDefaultSettings || hasUnsentChanges()) await uploadChangedSettings();
      else await applyProfileSettings(profile);
    },
  };
}
