import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useAsyncAction, type AsyncAction } from '@/shared/hooks/useAsyncAction';
import { logRejection } from '@/shared/utils/errors';
import { useReviewService } from './useReviewService';

export function usePublishPlace({ id, name }: Place): AsyncAction<[]> {
  const { t } = useTranslation('review');
  const showToast = useToast();
  const { publishPlace } = useReviewService();
  return useAsyncAction(async () => {
    await publishPlace(id);
    showToast(t('publish.done', { name }));
    logRejection('Haptic feedback', notificationAsync(NotificationFeedbackType.Success));
  });
}
