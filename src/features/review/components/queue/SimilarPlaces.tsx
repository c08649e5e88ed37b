import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Place } from '@/shared/api';
import { AppText, Icon, Touchable } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { measureDistanceM } from '@/shared/geo';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { formatDistance } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useReviewService } from '../../hooks/useReviewService';

interface WarningRowProps {
  title: string;
  message: string;
  actionIcon: IconName;
  onPress: () => void;
}

function WarningRow({ title, message, actionIcon, onPress }: WarningRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.warning}>
      <Icon name="alert-outline" size={22} color="warning" />
      <View style={styles.text}>
        <AppText variant="metadataStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="metadata" color="warning">
          {message}
        </AppText>
      </View>
      <Icon name={actionIcon} color="warning" />
    </Touchable>
  );
}

export function SimilarPlaces({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['review', 'places', 'common']);
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { fetchSimilarPlaces } = useReviewService();
  const {
    result: similarPlaces,
    error,
    retryRefresh,
  } = useRefresh(
    useCallback(
      (signal: AbortSignal) => fetchSimilarPlaces(place.id, signal),
      [fetchSimilarPlaces, place.id],
    ),
  );

  if (error !== undefined) {
    return (
      <WarningRow
        title={t('similar.failed')}
        message={t('common:actions.retry')}
        actionIcon="refresh"
        onPress={retryRefresh}
      />
    );
  }
  return (
    <>
      {similarPlaces?.map((similarPlace) => (
        <WarningRow
          key={similarPlace.id}
          title={t('places:add.duplicateTitle', {
            name: getLocalizedName(similarPlace, place.language),
            distance: formatDistance(measureDistanceM(place, similarPlace), language),
          })}
          message={t(similarPlace.status === 'published' ? 'similar.published' : 'similar.pending')}
          actionIcon="chevron-right"
          onPress={() => navigation.push('PlaceDetail', { placeId: similarPlace.id })}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.target,
    backgroundColor: colors.warningContainer,
    borderRadius: radii.field,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
}));
