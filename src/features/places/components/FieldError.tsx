import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="metadata" color="error">
      {message}
    </AppText>
  );
}
