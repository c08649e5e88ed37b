import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapStyle } from '@/platform';
import { useThemeName } from '../design/theme';
import { themeColors } from '../design/tokens';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsVisible } from '../hooks/useVisibleStore';
import { useLanguage } from '../i18n/useLanguage';
import { useCoreServices } from '../services/useCoreServices';
import { logRejection } from '../utils/errors';
import { getMapStyleKey } from './mapStyle.service';

/** Always returns a style object: MapLibre draws no overlay until a style has loaded. */
export function useMapStyle(): MapStyle {
  const { mapStyleService, adapters } = useCoreServices();
  const theme = useThemeName();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const serverStyle = useStore(
    mapStyleService.store,
    (styles) => styles[getMapStyleKey({ theme, language })],
  );

  // `isOnline` is a dependency so that a failed request is repeated on reconnection.
  useEffect(() => {
    if (isVisible)
      logRejection('Loading the map style', mapStyleService.loadStyle({ theme, language }));
  }, [mapStyleService, theme, language, isOnline, isVisible]);

  return useMemo(
    () =>
      serverStyle ?? {
        version: 8,
        glyphs: `${adapters.apiUrl}/map/glyphs/{fontstack}/{range}`,
        sources: {},
        layers: [
          {
            id: 'background',
            type: 'background',
            paint: { 'background-color': themeColors[theme].mapEarth },
          },
        ],
      },
    [serverStyle, adapters.apiUrl, theme],
  );
}
