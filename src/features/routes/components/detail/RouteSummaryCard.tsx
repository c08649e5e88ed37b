import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Route } from '@/shared/api';
import { AppText, Icon, StatisticsRow } from '@/shared/components';
import { modeIcons } from '@/shared/design/icons';
import { createFloatingStyle, createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { formatDuration, toDurationQuantity, toKilometreQuantity } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { estimateDurationS, sumAudioDurationS } from '../../services/routeEstimates';

const MIN_SHOWN_AUDIO_DURATION_S = 60;

function getOrigin({
  isCurated,
  ownerId,
  shareToken,
}: Route): 'curated' | 'shared' | 'own' | 'ownWithLink' {
  if (isCurated) return 'curated';
  if (ownerId === null) return 'shared';
  return shareToken === null ? 'own' : 'ownWithLink';
}

export function RouteSummaryCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const audioDurationS = sumAudioDurationS(route);
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="title">
        {getLocalizedName(route, language)}
      </AppText>
      <View style={styles.subtitle}>
        <Icon name={modeIcons[route.mode]} size={18} color="primary" />
        <AppText variant="metadata" color="textSecondary" style={styles.subtitleText}>
          <AppText variant="metadataStrong" color="primary">
            {t(`common:modes.${route.mode}`)}
          </AppText>
          {` · ${t(`detail.origin.${getOrigin(route)}`)}`}
          {audioDurationS >= MIN_SHOWN_AUDIO_DURATION_S &&
            ` · ${t('detail.audio', { duration: formatDuration(audioDurationS) })}`}
        </AppText>
      </View>
      <StatisticsRow
        statistics={[
          { label: t('detail.distance'), ...toKilometreQuantity(route.distanceM, language) },
          { label: t('detail.duration'), ...toDurationQuantity(estimateDurationS(route)) },
          { label: t('detail.stops'), value: String(route.stops.length) },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...createFloatingStyle(colors), borderRadius: radii.card, padding: spacing.lg, gap: 2 },
  subtitle: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.sm },
  subtitleText: { flex: 1 },
}));
