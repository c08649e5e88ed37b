import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { spacing } from '../design/tokens';
import { createServiceContext } from '../services/createServiceContext';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useToast] = createServiceContext<(message: string) => void>('Toast');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState({ message: '', isVisible: false });
  const showToast = useCallback((message: string) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setToast({ message, isVisible: true });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        key={toast.message}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast({ ...toast, isVisible: false })}
        pointerEvents="none"
        wrapperStyle={styles.wrapper}
      >
        {toast.message}
      </Snackbar>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar and sticky bars.
  wrapper: { bottom: 72, paddingHorizontal: spacing.sm },
});
