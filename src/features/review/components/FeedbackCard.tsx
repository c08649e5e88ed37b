import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Feedback } from '@/shared/api';
import { AppButton, AppText, Card, ListRow, useToast } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { formatDay, formatTimeOfDay } from '@/shared/i18n/format';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useReviewService } from '../hooks/useReviewService';

export const FeedbackCard = memo(function FeedbackCard({
  feedback,
}: {
  feedback: Feedback;
}): ReactElement {
  const { id, text, userId, placeId, placeName, createdAt, resolvedAt } = feedback;
  const { t, i18n } = useTranslation('review');
  const { clock } = useCoreServices().adapters;
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { setFeedbackResolved } = useReviewService();
  const isOpen = resolvedAt === null;
  const { runAction: toggleResolved, isPending } = useAsyncAction(async () => {
    await setFeedbackResolved(id, isOpen);
    showToast(t(isOpen ? 'inbox.resolvedToast' : 'inbox.reopenedToast'));
  });

  return (
    <Card>
      {placeId !== null && (
        <>
          <ListRow
            icon="map-marker-outline"
            title={placeName ?? t('inbox.unnamedPlace')}
            hasChevron
            onPress={() => navigation.push('PlaceDetail', { placeId })}
          />
          <Divider bold />
        </>
      )}
      <View style={styles.content}>
        <AppText selectable>{text}</AppText>
        <View style={styles.footer}>
          <View style={styles.sender}>
            <AppText variant="metadataStrong" color="textSecondary">
              {t(userId === null ? 'inbox.guest' : 'inbox.user')}
            </AppText>
            <AppText variant="metadata" color="textSecondary">
              {formatDay(createdAt, clock.getTimeMs(), i18n)}, {formatTimeOfDay(createdAt)}
            </AppText>
          </View>
          <AppButton
            label={t(isOpen ? 'inbox.resolve' : 'inbox.reopen')}
            icon={isOpen ? 'check' : 'undo'}
            tone={isOpen ? 'primary' : 'neutral'}
            size="small"
            isLoading={isPending}
            onPress={toggleResolved}
          />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  sender: { flexGrow: 1, flexBasis: 110 },
});
