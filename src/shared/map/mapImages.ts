import type { PlaceCategory } from '../api';
import type { ThemeName } from '../design/tokens';
import type { StopMarkerStatus } from './stopAppearances';

/** The `icon-size` that shows an image at its design size. The files have three pixels a point. */
export const MAP_IMAGE_SCALE = 1 / 3;

export const MAP_LABEL_FONT = ['Noto Sans Medium'];

type MapImageName = `${'pin' | 'pending'}-${PlaceCategory}` | `stop-${StopMarkerStatus}`;

/** Pins are 40 by 44 points, with the tip at the bottom centre. */
export const mapImages: Record<ThemeName, Record<MapImageName, number>> = {
  light: {
    'pin-monument': require('../../../assets/images/map/light/pin-monument.png'),
    'pin-nature': require('../../../assets/images/map/light/pin-nature.png'),
    'pin-city': require('../../../assets/images/map/light/pin-city.png'),
    'pin-other': require('../../../assets/images/map/light/pin-other.png'),
    'pending-monument': require('../../../assets/images/map/light/pending-monument.png'),
    'pending-nature': require('../../../assets/images/map/light/pending-nature.png'),
    'pending-city': require('../../../assets/images/map/light/pending-city.png'),
    'pending-other': require('../../../assets/images/map/light/pending-other.png'),
    'stop-planned': require('../../../assets/images/map/light/stop-planned.png'),
    'stop-next': require('../../../assets/images/map/light/stop-next.png'),
    'stop-played': require('../../../assets/images/map/light/stop-played.png'),
    'stop-unplayed': require('../../../assets/images/map/light/stop-unplayed.png'),
  },
  dark: {
    'pin-monument': require('../../../assets/images/map/dark/pin-monument.png'),
    'pin-nature': require('../../../assets/images/map/dark/pin-nature.png'),
    'pin-city': require('../../../assets/images/map/dark/pin-city.png'),
    'pin-other': require('../../../assets/images/map/dark/pin-other.png'),
    'pending-monument': require('../../../assets/images/map/dark/pending-monument.png'),
    'pending-nature': require('../../../assets/images/map/dark/pending-nature.png'),
    'pending-city': require('../../../assets/images/map/dark/pending-city.png'),
    'pending-other': require('../../../assets/images/map/dark/pending-other.png'),
    'stop-planned': require('../../../assets/images/map/dark/stop-planned.png'),
    'stop-next': require('../../../assets/images/map/dark/stop-next.png'),
    'stop-played': require('../../../assets/images/map/dark/stop-played.png'),
    'stop-unplayed': require('../../../assets/images/map/dark/stop-unplayed.png'),
  },
};
