import { createAppServices, type AppServices } from '@/createAppServices';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { startAutoRide } from './simulator/autoRide';
import { createSimulator } from './simulator/createSimulator';
import { createSimulatorStore } from './simulator/simulatorStore';
import { createTimeline } from './simulator/timeline';
import type { OutputEntry, Simulator } from './simulator/types';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';

function findNarratedPlaceName({ narrationPlayer, placeService }: AppServices): string | null {
  const narration = narrationPlayer.store.getState().current;
  const place = narration?.placeId ? placeService.findPlace(narration.placeId) : undefined;
  return narration && place ? getLocalizedName(place, narration.language) : null;
}

export async function createPreview(): Promise<{ services: AppServices; simulator: Simulator }> {
  const { apiUrl = DEFAULT_API_URL, settings } = window.previewOptions ?? {};
  const store = createSimulatorStore(settings);
  const timeline = createTimeline();

  function logOutput(kind: OutputEntry['kind'], value: string): void {
    const placeName = findNarratedPlaceName(services);
    const entry = { kind, value, placeName, timeMs: timeline.clock.getTimeMs() };
    store.setState(({ outputLog }) => ({ outputLog: [...outputLog, entry] }));
  }

  const adapters = await createBrowserAdapters({ apiUrl, store, timeline, logOutput });
  const simulator = createSimulator(store, timeline, adapters);
  const services = createAppServices(adapters);
  startAutoRide(simulator, services.tourController);
  Object.assign(window, { services, simulator });
  return { services, simulator };
}
