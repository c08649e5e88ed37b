import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { PlaceCategory, TravelMode } from '../api';

export type IconName = MaterialDesignIconsIconName;

export const categoryIcons: Record<PlaceCategory, IconName> = {
  monument: 'castle',
  nature: 'pine-tree',
  city: 'city-variant',
  other: 'sign-direction',
};

export const modeIcons: Record<TravelMode, IconName> = { walk: 'walk', bike: 'bike' };
