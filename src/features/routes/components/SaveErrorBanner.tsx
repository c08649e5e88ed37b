import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

/** Sits above the sticky bar, so it is visible wherever the content is scrolled. */
export function SaveErrorBanner({ message }: { message: string | null }): ReactElement | null {
  const { t } = useTranslation('routes');
  if (message === null) return null;
  return (
    <Banner tone="error" title={t('form.saveFailed')} message={message} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
