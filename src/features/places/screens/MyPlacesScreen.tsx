import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useProfile, useRequireSignIn } from '@/features/account/ui';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useRefresh } from '@/shared/hooks/useRefresh';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { OwnPlaceCard } from '../components/OwnPlaceCard';
import { usePlaceService } from '../hooks/usePlaceService';

export function MyPlacesScreen({ navigation }: RootScreenProps<'MyPlaces'>): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { store, refreshOwnPlaces } = usePlaceService();
  const ownPlaces = useStore(store, (state) => state.ownPlaces);
  const isGuest = useProfile() === null;
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { isPending, error, retryRefresh } = useRefresh(refreshOwnPlaces);
  const pullToRefresh = useAsyncAction(refreshOwnPlaces);
  const addAction = {
    label: t('add.title'),
    icon: 'map-marker-plus-outline',
    onPress: () => requireSignIn(() => navigation.navigate('AddPlace')),
  } as const;

  function renderListHeader(): ReactElement | undefined {
    if (!isOnline) return <OfflineBanner message={t('own.offline')} />;
    if (!error) return undefined;
    return (
      <Banner
        tone="warning"
        message={t('own.stale')}
        action={{ label: t('common:actions.retry'), onPress: retryRefresh }}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (isGuest) {
      const action = {
        label: t('common:actions.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      };
      return (
        <EmptyState
          illustration={artwork.emptyRoutes}
          title={t('own.guestTitle')}
          message={t('own.guestMessage')}
          action={action}
        />
      );
    }
    if (isPending) return <SkeletonRows rowCount={5} />;
    if (error)
      return <ErrorState title={t('own.errorTitle')} error={error} onRetry={retryRefresh} />;
    return (
      <EmptyState
        illustration={artwork.emptyRoutes}
        title={t('own.emptyTitle')}
        message={t('own.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <Screen color="background">
      <ScreenHeader
        title={t('own.title')}
        trailing={ownPlaces.length > 0 && <IconButton {...addAction} />}
      />
      {ownPlaces.length === 0 ? (
        renderPlaceholder()
      ) : (
        <FlatList
          data={ownPlaces}
          keyExtractor={({ place }) => place.id}
          renderItem={({ item }) => <OwnPlaceCard ownPlace={item} />}
          ListHeaderComponent={renderListHeader()}
          refreshing={pullToRefresh.isPending}
          onRefresh={error ? retryRefresh : pullToRefresh.runAction}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, padding: spacing.lg } });
