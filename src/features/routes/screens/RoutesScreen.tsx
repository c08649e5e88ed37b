import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconButton, Screen, ScreenHeader, SearchField } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { TabParamList } from '@/shared/navigation/screenParams';
import { NewRouteSheet } from '../components/list/NewRouteSheet';
import { RouteList } from '../components/list/RouteList';
import { RouteListPlaceholder } from '../components/list/RouteListPlaceholder';
import { RouteTabs, type RouteTab } from '../components/list/RouteTabs';
import { usePositionAtFocus } from '../hooks/usePositionAtFocus';
import { useRouteService } from '../hooks/useRouteService';
import { useRouteState } from '../hooks/useRouteState';
import { filterRoutes, sortCuratedRoutes } from '../services/routeSearch';

interface RoutesScreenProps {
  downloadedRouteIds: ReadonlySet<string>;
}

export function RoutesScreen({ downloadedRouteIds }: RoutesScreenProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Routes'>>();
  const tab = useRoute<RouteProp<TabParamList, 'Routes'>>().params?.tab ?? 'curated';
  const position = usePositionAtFocus();
  const refresh = useRefresh(useRouteService().refreshRoutes);
  const { curatedRoutes, ownRoutes } = useRouteState();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [isNewRouteSheetOpen, setIsNewRouteSheetOpen] = useState(false);

  function selectTab(newTab: RouteTab): void {
    navigation.setParams({ tab: newTab });
  }

  function renderContent(): ReactElement {
    const tabRoutes =
      tab === 'own' ? ownRoutes : sortCuratedRoutes(curatedRoutes, position, language);
    if (tabRoutes.length === 0)
      return <RouteListPlaceholder tab={tab} refresh={refresh} onTabChange={selectTab} />;
    const routes = filterRoutes(tabRoutes, query ?? '');
    if (routes.length === 0) {
      return (
        <EmptyState
          illustration="magnify"
          title={t('list.noMatch.title')}
          message={t('list.noMatch.message')}
        />
      );
    }
    return (
      <RouteList
        key={tab}
        routes={routes}
        downloadedRouteIds={downloadedRouteIds}
        refresh={refresh}
      />
    );
  }

  const headerButtons = (
    <>
      <IconButton
        icon={query === null ? 'magnify' : 'close'}
        label={t(query === null ? 'list.search' : 'list.closeSearch')}
        onPress={() => setQuery(query === null ? '' : null)}
      />
      <IconButton
        icon="plus"
        label={t('list.create')}
        onPress={() => setIsNewRouteSheetOpen(true)}
      />
    </>
  );
  return (
    <Screen color="background">
      <View style={styles.header}>
        <ScreenHeader title={t('common:tabs.Routes')} leading="none" trailing={headerButtons} />
        {query !== null && (
          <SearchField
            autoFocus
            value={query}
            placeholder={t('list.searchPlaceholder')}
            clearLabel={t('list.clearSearch')}
            onChange={setQuery}
            style={styles.search}
          />
        )}
        <RouteTabs value={tab} onChange={selectTab} />
      </View>
      {renderContent()}
      {isNewRouteSheetOpen && <NewRouteSheet onClose={() => setIsNewRouteSheetOpen(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  search: { marginHorizontal: spacing.lg },
}));
