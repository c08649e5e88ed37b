import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Screen } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

interface MapModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen dialog, for a map whose gestures would conflict with a scrolling screen. */
export function MapModal({ title, onClose, children }: MapModalProps): ReactElement {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Screen>
        <View style={[styles.header, { paddingTop }]}>
          <IconButton icon="arrow-left" label={t('actions.back')} onPress={onClose} />
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        </View>
        {children}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
