import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppButton } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { ListMessage } from './ListMessage';

/** Says why the app asks for location before the system does. */
export function LocationPrompt(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { locationService } = useCoreServices();
  const { runAction, isPending } = useAsyncAction(() =>
    locationService.requestPermission('foreground'),
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <ListMessage
        icon="map-marker-radius-outline"
        title={t('location.promptTitle')}
        message={t('location.promptMessage')}
      />
      <AppButton
        label={t('location.promptAction')}
        icon="crosshairs-gps"
        tone="secondary"
        size="small"
        isLoading={isPending}
        onPress={runAction}
        style={styles.button}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  button: { marginHorizontal: spacing.lg },
}));
