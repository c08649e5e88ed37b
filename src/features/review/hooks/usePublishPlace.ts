import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Place } from '@/shared/api';
import { useAsyncAction, type AsyncAction } from '@/shared/hooks/useAsyncAction';
import { logRejection } from '@/shared/utils/errors';
import { useReviewService } from './useReviewService';

export function usePublishPlace({ id, name }: Place): AsyncAction<[]> {
  const { t } = useTranslation('review');
  const { publishPlace } = useReviewService();
  return useAsyncAction(async () => {
    await publishPlace(id);
    AccessibilityInfo.announceForAccessibility(t('publish.done', { name }));
    logRejection('Haptic feedback', notificationAsync(NotificationFeedbackType.Success));
  });
}
