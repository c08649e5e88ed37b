import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useThemeColors } from '@/shared/design/theme';
import { usePosition } from '@/shared/location/usePosition';
import { AppMap, createPositionOverlay } from '@/shared/map';

/** Adds the user's position to the map. The only component that renders on every GPS fix. */
export function PositionMap({
  overlays,
  ...mapProps
}: ComponentProps<typeof AppMap>): ReactElement {
  const colors = useThemeColors();
  const position = usePosition();
  const positionOverlay = useMemo(
    () => createPositionOverlay(position, colors),
    [position, colors],
  );
  return <AppMap {...mapProps} overlays={[...overlays, positionOverlay]} />;
}
