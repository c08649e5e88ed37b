import { useCallback, useMemo, useState } from 'react';
import type { PlaceService } from '@/features/places';
import { usePlaceQuery, usePlaceService } from '@/features/places/ui';
import { getTriggerRadiusM } from '@/features/settings';
import { useSettings } from '@/features/settings/ui';
import type { TravelMode } from '@/shared/api';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { useRefresh } from '@/shared/hooks/useRefresh';
import {
  findPlacesAlongLine,
  listCorridorCellIds,
  type PlaceAlongLine,
} from '../services/placesAlongLine';
import { selectStops, type ImportedLine } from '../services/routeImport';

export interface ImportSelection {
  /** In riding order, as is `selectedPlaces`. */
  places: PlaceAlongLine[];
  selectedPlaces: PlaceAlongLine[];
  isLoading: boolean;
  /** Part of the line's corridor is neither cached nor obtainable from the server. */
  isIncomplete: boolean;
  hasChanges: boolean;
  togglePlace: (placeAlongLine: PlaceAlongLine) => void;
  reloadPlaces: () => void;
}

/** The places along `line`, cached ones at once, and those of them that become stops. */
export function useImportSelection(line: ImportedLine, mode: TravelMode): ImportSelection {
  const placeService = usePlaceService();
  const triggerRadiusM = useSettings((settings) =>
    getTriggerRadiusM(mode, settings.triggerRadiusM),
  );
  const lineIndex = useMemo(() => createLineIndex(line.points), [line]);
  const cellIds = useMemo(
    () => listCorridorCellIds(line.points, placeService),
    [line, placeService],
  );
  const refresh = useRefresh(
    useCallback(() => placeService.refreshCells(cellIds), [placeService, cellIds]),
  );
  const places = usePlaceQuery(
    useCallback(
      ({ listCellPlaces }: PlaceService) =>
        findPlacesAlongLine(lineIndex, listCellPlaces(cellIds), triggerRadiusM),
      [lineIndex, cellIds, triggerRadiusM],
    ),
  );
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const selectedPlaces = useMemo(() => selectStops(places, choices), [places, choices]);

  return {
    places,
    selectedPlaces,
    isLoading: refresh.isPending && !refresh.result,
    isIncomplete: !refresh.isPending && refresh.result?.missingCellIds.length !== 0,
    hasChanges: Object.keys(choices).length > 0,
    reloadPlaces: refresh.retryRefresh,
    togglePlace(toggledPlace) {
      // Every listed place is fixed, so that removing one of 50 stops does not select the 51st.
      const entries = places.map(
        (item) =>
          [item.place.id, selectedPlaces.includes(item) !== (item === toggledPlace)] as const,
      );
      setChoices(Object.fromEntries(entries));
    },
  };
}
