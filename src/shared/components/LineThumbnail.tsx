import { memo, type ReactElement } from 'react';
import { Circle, Polyline, Svg } from 'react-native-svg';
import type { LatLon } from '@/platform';
import { useThemeColors } from '../design/theme';
import type { ColorName } from '../design/tokens';
import { createBounds, getMetresPerDegreeLon, METRES_PER_DEGREE_LAT, simplifyLine } from '../geo';

interface LineThumbnailProps {
  /** Keep the array referentially stable: the component is memoized. */
  segments: LatLon[][];
  size: number;
  color: ColorName;
  /** Drawn as dots, for example a route's stops. */
  markers?: LatLon[];
}

const DRAWING_FRACTION = 0.76;

/** The outline of a route or track, for lists, where a live map would be too slow. */
export const LineThumbnail = memo(function LineThumbnail({
  segments,
  size,
  color,
  markers = [],
}: LineThumbnailProps): ReactElement | null {
  const colors = useThemeColors();
  const points = segments.flat();
  if (points.length === 0) return null;

  const [west, south, east, north] = createBounds(points);
  const metresPerDegreeLon = getMetresPerDegreeLon(south);
  const extentM = Math.max(
    (east - west) * metresPerDegreeLon,
    (north - south) * METRES_PER_DEGREE_LAT,
    1,
  );
  const metresPerPixel = extentM / (size * DRAWING_FRACTION);

  function projectPoint({ lat, lon }: LatLon): [x: number, y: number] {
    return [
      size / 2 + ((lon - (west + east) / 2) * metresPerDegreeLon) / metresPerPixel,
      size / 2 - ((lat - (south + north) / 2) * METRES_PER_DEGREE_LAT) / metresPerPixel,
    ];
  }

  return (
    <Svg aria-hidden width={size} height={size}>
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          points={simplifyLine(segment, metresPerPixel / 2)
            .map(projectPoint)
            .join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={Math.max(2.5, size / 30)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {markers.map(projectPoint).map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill={colors.accent} stroke={colors.brand} />
      ))}
    </Svg>
  );
});
