import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncStatusBadge } from '@/features/sync/ui';
import type { Route } from '@/shared/api';
import { AppText, Badge, Card, Icon, Touchable } from '@/shared/components';
import { modeIcons, type IconName } from '@/shared/design/icons';
import { spacing } from '@/shared/design/tokens';
import { formatKilometres, formatQuantity, toDurationQuantity } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { estimateDurationS } from '../../services/routeEstimates';
import { RouteCover } from './RouteCover';

interface RouteCardProps {
  route: Route;
  isDownloaded: boolean;
}

export const RouteCard = memo(function RouteCard({
  route,
  isDownloaded,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const language = useLanguage();
  const navigation = useRootNavigation();
  const facts: [IconName, string][] = [
    [modeIcons[route.mode], t(`common:modes.${route.mode}`)],
    ['arrow-left-right', formatKilometres(route.distanceM, language)],
    ['headphones', t('list.shortStopCount', { count: route.stops.length })],
    ['clock-outline', formatQuantity(toDurationQuantity(estimateDurationS(route)))],
  ];
  const badges = (
    <>
      {isDownloaded && <Badge label={t('list.downloaded')} tone="primary" icon="check-circle" />}
      <SyncStatusBadge recordId={route.id} isHiddenWhenSynced />
    </>
  );
  return (
    <Touchable onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}>
      <Card>
        <RouteCover route={route} badges={badges} />
        <View style={styles.facts}>
          {facts.map(([icon, text]) => (
            <View key={icon} style={styles.fact}>
              <Icon name={icon} size={18} color="primary" />
              <AppText variant="metadataStrong">{text}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
