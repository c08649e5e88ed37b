import type { StoreApi } from 'zustand/vanilla';
import type { Language, TravelMode } from '@/shared/api';
import type { ThemeName } from '@/shared/design/tokens';

export interface Settings {
  /** The mode of the next Free Ride. The map's walk/bike toggle changes it too. */
  defaultMode: TravelMode;
  /** Null means Auto. */
  triggerRadiusM: number | null;
  language: Language;
  theme: ThemeName | 'system';
  shouldReadDescriptions: boolean;
  shouldAnnounceApproach: boolean;
  /** Set once the user has signed in or chosen to continue as a guest. */
  isOnboardingComplete: boolean;
}

export interface SettingsService {
  store: StoreApi<Settings>;
  restoreState(): Promise<void>;
  /** Takes effect at once. The promise settles when the change is stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
