import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { artwork } from '../design/artwork';
import { describeError } from '../i18n/describeError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <EmptyState
      illustration={artwork.emptyOffline}
      title={title}
      message={describeError(error, i18n)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
