import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryLabel, PlaceImage } from '@/features/places/ui';
import type { Place } from '@/shared/api';
import { AppText, Badge, Card, Icon, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatDay } from '@/shared/i18n/format';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useAudioDraft } from '../../hooks/useReviewService';

interface QueueCardProps {
  place: Place;
  onToggle: (placeId: string) => void;
  /** Null while the card is collapsed. */
  children: ReactElement | null;
}

export const QueueCard = memo(function QueueCard({
  place,
  onToggle,
  children,
}: QueueCardProps): ReactElement {
  const { t, i18n } = useTranslation('review');
  const { clock } = useCoreServices().adapters;
  const hasAudioDraft = useAudioDraft(place.id) !== undefined;
  const isExpanded = children !== null;
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onToggle(place.id)}
        style={styles.header}
      >
        <PlaceImage place={place} size={56} />
        <View style={styles.summary}>
          <AppText variant="label" numberOfLines={isExpanded ? undefined : 2}>
            {place.name}
          </AppText>
          <CategoryLabel
            category={place.category}
            detail={formatDay(place.createdAt, clock.getTimeMs(), i18n)}
          />
          {hasAudioDraft && !isExpanded && (
            <View style={styles.badge}>
              <Badge tone="warning" icon="microphone-outline" label={t('draft.badge')} />
            </View>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  summary: { flex: 1, gap: 2 },
  badge: { alignItems: 'flex-start', paddingTop: 2 },
});
