import { useEffect, useId, type FunctionComponent } from 'react';
import type { MapPackRequest, MapViewProps, NetworkMonitor, OfflineMapStore } from '@/platform';

const PACK_SIZE_BYTES = 500_000;

export interface StandInOfflineMapStore extends OfflineMapStore {
  /** Complete packs by name. */
  packs: Map<string, MapPackRequest>;
  /** While set, every download rejects with `error`. */
  setFailure(error: Error | null): void;
}

export interface RecordingMapView extends FunctionComponent<MapViewProps> {
  /** The current props of the map that was mounted last. */
  getProps(): MapViewProps;
}

export function createStandInOfflineMapStore(
  networkMonitor: NetworkMonitor,
): StandInOfflineMapStore {
  const packs = new Map<string, MapPackRequest>();
  let failure: Error | null = null;
  return {
    packs,
    async downloadPack(request) {
      const { name, signal } = request;
      if (failure) throw failure;
      if (signal.aborted) throw new Error(`Download of pack name=${name} was aborted`);
      if (!packs.has(name) && !networkMonitor.isOnline()) {
        throw new Error(`Download of pack name=${name} failed: the network is offline`);
      }
      packs.set(name, request);
      request.onProgress(1);
      return PACK_SIZE_BYTES;
    },
    async deletePacks(namePrefix) {
      for (const name of packs.keys()) if (name.startsWith(namePrefix)) packs.delete(name);
    },
    setFailure(error) {
      failure = error;
    },
  };
}

export function createRecordingMapView(): RecordingMapView {
  const propsByMapId = new Map<string, MapViewProps>();

  function MapView(props: MapViewProps): null {
    const mapId = useId();
    useEffect(() => void propsByMapId.set(mapId, props), [mapId, props]);
    useEffect(() => () => void propsByMapId.delete(mapId), [mapId]);
    return null;
  }

  function getProps(): MapViewProps {
    const props = [...propsByMapId.values()].at(-1);
    if (!props) throw new Error('No MapView is mounted');
    return props;
  }

  return Object.assign(MapView, { getProps });
}
