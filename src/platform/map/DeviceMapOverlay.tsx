import {
  GeoJSONSource,
  Layer,
  type GeoJSONSourceProps,
  type LayerProps,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, type ReactElement } from 'react';
import { PRESS_TOLERANCE_DP, toClusterOptions } from './mapOptions';
import type { MapOverlay } from './MapView';

const HITBOX = {
  top: PRESS_TOLERANCE_DP,
  right: PRESS_TOLERANCE_DP,
  bottom: PRESS_TOLERANCE_DP,
  left: PRESS_TOLERANCE_DP,
};

export const DeviceMapOverlay = memo(function DeviceMapOverlay({
  sourceId,
  data,
  clustering,
  layers,
  onFeaturePress,
}: MapOverlay): ReactElement {
  // The library would otherwise serialize the data on every render.
  const serializedData = useMemo(() => JSON.stringify(data), [data]);

  const handlePress: GeoJSONSourceProps['onPress'] = (event) => {
    const [feature] = event.nativeEvent.features;
    // The event would otherwise also reach the map's own press handler.
    event.stopPropagation();
    if (feature) onFeaturePress?.(feature);
  };

  return (
    <GeoJSONSource
      id={sourceId}
      data={serializedData}
      hitbox={HITBOX}
      onPress={onFeaturePress && handlePress}
      {...toClusterOptions(clustering)}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
});
