import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Route } from '@/shared/api';
import { AppText, Banner, IconButton, Screen, ScreenHeader, StickyBar } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { getLocalizedDescription } from '../../services/routeDraft';
import { listStopDistancesM } from '../../services/routeLine';
import { RouteHero } from './RouteHero';
import { RouteSummaryCard } from './RouteSummaryCard';
import { TimelineRow } from './TimelineRow';

// From this offset on, a solid header keeps the content from showing under the status bar.
const HEADER_SCROLL_OFFSET = 120;

/** Supplied by navigation, because downloads are a later feature. */
export interface DownloadButtonSlot {
  DownloadButton: ComponentType<{ target: { kind: 'route'; route: Route } }>;
}

interface RouteDetailLayoutProps extends DownloadButtonSlot {
  route: Route;
  /** Below the summary card. */
  actions: ReactNode;
  /** Below the stops. */
  footer?: ReactNode;
}

export function RouteDetailLayout({
  route,
  actions,
  footer,
  DownloadButton,
}: RouteDetailLayoutProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const top = useSafeAreaInsets().top + spacing.xs;
  const [isScrolled, setIsScrolled] = useState(false);
  const stopDistancesM = listStopDistancesM(route);
  const description = getLocalizedDescription(route, language);

  const header = (
    <>
      <RouteHero route={route} />
      <View style={styles.overview}>
        <RouteSummaryCard route={route} />
        {actions}
        {description !== '' && <AppText>{description}</AppText>}
        {route.legs.some((leg) => leg.source === 'straight') && (
          <Banner tone="secondary" message={t('detail.straightLegs')} />
        )}
        <AppText role="heading" variant="section">
          {t('detail.stops')}
        </AppText>
      </View>
    </>
  );
  return (
    <Screen>
      {isScrolled ? (
        <View style={styles.solidHeader}>
          <ScreenHeader title={getLocalizedName(route, language)} />
        </View>
      ) : (
        <IconButton
          icon="arrow-left"
          variant="floating"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
          style={[styles.backButton, { top }]}
        />
      )}
      <FlatList
        data={route.stops}
        keyExtractor={(stop, index) => `${index}-${stop.id}`}
        renderItem={({ item, index }) => (
          <TimelineRow
            stop={item}
            index={index}
            isLast={index === route.stops.length - 1}
            distanceAlongM={stopDistancesM[index] ?? 0}
          />
        )}
        // The sheets with text fields are children of this list.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.footer}>
            {footer}
            {route.coverCredit !== null && (
              <AppText variant="caption" color="textSecondary">
                {t('detail.coverCredit', { credit: route.coverCredit })}
              </AppText>
            )}
          </View>
        }
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)
        }
      />
      <StickyBar
        action={{
          label: t('detail.start'),
          icon: 'play',
          onPress: () => navigation.navigate('TourPreparation', { routeId: route.id }),
        }}
      >
        <DownloadButton target={{ kind: 'route', route }} />
      </StickyBar>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.lg, padding: spacing.lg },
  backButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
  solidHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
}));
