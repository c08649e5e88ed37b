import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePlaceService } from '@/features/places/ui';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useRefresh } from '@/shared/hooks/useRefresh';
import type { TabParamList } from '@/shared/navigation/screenParams';
import { ConnectOnce } from '../components/ConnectOnce';
import { HomeMap } from '../components/HomeMap';

export function MapScreen({ route }: BottomTabScreenProps<TabParamList, 'Map'>): ReactElement {
  const { store, refreshOwnPlaces } = usePlaceService();
  const hasCachedPlaces = useStore(store, (state) => state.hasCachedPlaces);
  const isOnline = useIsOnline();
  useRefresh(refreshOwnPlaces);
  return isOnline || hasCachedPlaces ? (
    <HomeMap focusPoint={route.params?.focusPoint} />
  ) : (
    <ConnectOnce />
  );
}
