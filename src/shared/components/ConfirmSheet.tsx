import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../design/tokens';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmAction: AppButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmAction,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet title={title} hasCloseButton={false} onClose={onCancel}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
      <AppButton {...confirmAction} />
      <AppButton
        label={cancelLabel ?? t('actions.cancel')}
        tone="neutral"
        size={confirmAction.size}
        onPress={onCancel}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
