import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Route } from '@/shared/api';
import { Banner, OfflineBanner } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { RefreshState } from '@/shared/hooks/useRefresh';
import { RouteCard } from './RouteCard';

interface RouteListProps {
  routes: Route[];
  downloadedRouteIds: ReadonlySet<string>;
  refresh: RefreshState;
}

export function RouteList({ routes, downloadedRouteIds, refresh }: RouteListProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const isOnline = useIsOnline();

  function renderNotice(): ReactElement | undefined {
    if (!isOnline) return <OfflineBanner message={t('list.offline')} />;
    if (!refresh.error || refresh.isPending) return undefined;
    const action = { label: t('common:actions.retry'), onPress: refresh.retryRefresh };
    return (
      <Banner
        tone="warning"
        title={t('list.refreshFailed')}
        message={t('list.offline')}
        action={action}
      />
    );
  }

  return (
    <FlatList
      data={routes}
      renderItem={({ item }) => (
        <RouteCard route={item} isDownloaded={downloadedRouteIds.has(item.id)} />
      )}
      ListHeaderComponent={renderNotice()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
