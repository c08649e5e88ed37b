import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireSignIn } from '@/features/account/ui';
import type { Route } from '@/shared/api';
import { AppButton } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { ShareSheet } from './ShareSheet';

export function RouteActions({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();
  const [isSharing, setIsSharing] = useState(false);
  const editorParams = route.isCurated ? { sourceRouteId: route.id } : { routeId: route.id };
  return (
    <>
      <View style={styles.row}>
        <AppButton
          label={t(route.isCurated ? 'detail.copyAndEdit' : 'common:actions.edit')}
          icon={route.isCurated ? 'content-copy' : 'pencil-outline'}
          tone="neutral"
          size="small"
          onPress={() => requireSignIn(() => navigation.navigate('RouteEditor', editorParams))}
          style={styles.button}
        />
        <AppButton
          label={t('detail.share')}
          icon="share-variant-outline"
          tone="neutral"
          size="small"
          onPress={() => requireSignIn(() => setIsSharing(true))}
          style={styles.button}
        />
      </View>
      {isSharing && <ShareSheet route={route} onClose={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
