import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/features/account/ui';
import { Card, EmptyState, ErrorState, SkeletonBlock, SkeletonGroup } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { spacing } from '@/shared/design/tokens';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import type { RouteTab } from './RouteTabs';

interface RouteListPlaceholderProps {
  tab: RouteTab;
  refresh: RefreshState;
  onTabChange: (tab: RouteTab) => void;
}

/** The loading, error or empty state of a tab without routes. */
export function RouteListPlaceholder({
  tab,
  refresh,
  onTabChange,
}: RouteListPlaceholderProps): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useRootNavigation();
  const mayServerHaveRoutes = useProfile() !== null || tab === 'curated';
  const importAction = {
    label: t('list.import'),
    icon: 'tray-arrow-up',
    onPress: () => navigation.navigate('RouteImport'),
  } as const;

  if (mayServerHaveRoutes && refresh.isPending) return <RouteListSkeleton />;
  if (mayServerHaveRoutes && refresh.error) {
    return (
      <ErrorState
        title={t('list.loadFailed')}
        error={refresh.error}
        onRetry={refresh.retryRefresh}
      />
    );
  }
  if (tab === 'curated') {
    return (
      <EmptyState
        illustration={artwork.emptyRoutes}
        title={t('list.noCurated.title')}
        message={t('list.noCurated.message')}
        action={importAction}
      />
    );
  }
  return (
    <EmptyState
      illustration={artwork.emptyRoutes}
      title={t('list.noOwn.title')}
      message={t('list.noOwn.message')}
      action={{
        label: t('list.noOwn.action'),
        icon: 'content-copy',
        onPress: () => onTabChange('curated'),
      }}
      secondaryAction={importAction}
    />
  );
}

function RouteListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.skeletonCard}>
          <SkeletonBlock height={140} />
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="85%" height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  skeletonCard: { gap: spacing.md, padding: spacing.md },
});
