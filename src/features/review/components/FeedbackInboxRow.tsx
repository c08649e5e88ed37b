import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';

export function FeedbackInboxRow(): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="inbox-outline"
      title={t('inbox.title')}
      hasChevron
      onPress={() => navigation.navigate('FeedbackInbox')}
    />
  );
}
