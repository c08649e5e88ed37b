import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Route } from '@/shared/api';
import { Banner, OfflineBanner } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { RequestState } from '../../hooks/useRequest';
import { RouteCard } from './RouteCard';

interface RouteListProps {
  routes: Route[];
  downloadedRouteIds: ReadonlySet<string>;
  refresh: RequestState<void>;
}

export function RouteList({ routes, downloadedRouteIds, refresh }: RouteListProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const isOnline = useIsOnline();

  function renderNotice(): ReactElement | undefined {
    if (!isOnline) return <OfflineBanner message={t('list.offline')} />;
    if (!refresh.error || refresh.isLoading) return undefined;
    const action = { label: t('common:actions.retry'), onPress: refresh.retryRequest };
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
