import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/shared/components';
import { describeError } from '@/shared/i18n/describeError';
import { useSignInAction } from '@/shared/hooks/useSignInAction';

interface ErrorBannerProps {
  title: string;
  /** Nothing is shown while it is undefined. */
  error: unknown;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorBanner({
  title,
  error,
  onRetry,
  style,
}: ErrorBannerProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const signInAction = useSignInAction();
  if (error === undefined) return null;
  return (
    <Banner
      tone="error"
      title={title}
      message={describeError(error, i18n)}
      action={signInAction ?? (onRetry && { label: t('actions.retry'), onPress: onRetry })}
      style={style}
    />
  );
}
