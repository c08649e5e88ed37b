import type { NarrationPlayer } from '@/features/narration';
import type { DownloadService } from '@/features/offline';
import type { PlaceService } from '@/features/places';
import type { SettingsService } from '@/features/settings';
import type { TripService } from '@/features/trips';
import type { CoreServices } from '@/shared/services/coreServices';

export interface TourServices extends CoreServices {
  settingsService: SettingsService;
  narrationPlayer: NarrationPlayer;
  placeService: PlaceService;
  tripService: TripService;
  downloadService: DownloadService;
}
