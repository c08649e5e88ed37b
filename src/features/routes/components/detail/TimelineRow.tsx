import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceImage } from '@/features/places/ui';
import type { RouteStop } from '@/shared/api';
import { AppText, Icon, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, spacing } from '@/shared/design/tokens';
import { formatDistance } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useStopTexts } from '../../hooks/useStopTexts';
import { StopNumber } from '../StopNumber';

interface TimelineRowProps {
  stop: RouteStop;
  index: number;
  isLast: boolean;
  distanceAlongM: number;
}

export function TimelineRow({
  stop,
  index,
  isLast,
  distanceAlongM,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { name, detail } = useStopTexts(
    stop,
    distanceAlongM === 0 ? t('stop.start') : formatDistance(distanceAlongM, language),
  );
  return (
    <Touchable
      disabled={!stop.isAvailable}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: stop.id })}
      style={styles.row}
    >
      <View style={styles.timeline}>
        <View style={[styles.connector, index === 0 && styles.hidden]} />
        <StopNumber index={index} isFilled={stop.isAvailable} />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <PlaceImage place={stop} size={heights.target} style={!stop.isAvailable && styles.dimmed} />
      <View style={styles.text}>
        <AppText variant="label" color={stop.isAvailable ? 'text' : 'textSecondary'}>
          {name}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {stop.isAvailable && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
  },
  timeline: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  connector: { flex: 1, width: 2, backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  dimmed: { opacity: 0.4 },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
