import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppButton, AppText } from '@/shared/components';
import { useThemeName } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { logRejection } from '@/shared/utils/errors';

interface AppleSignInButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

export function AppleSignInButton(buttonProps: AppleSignInButtonProps): ReactElement | null {
  const { t } = useTranslation('account');
  const { appleAuthenticator } = useCoreServices().adapters;
  const tone = useThemeName() === 'dark' ? 'white' : 'black';
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    logRejection(
      'Checking Sign in with Apple',
      appleAuthenticator.isAvailable().then(setIsAvailable),
    );
  }, [appleAuthenticator]);

  if (!isAvailable) return null;
  return (
    <>
      <View style={styles.separator}>
        <Divider bold style={styles.line} />
        <AppText variant="metadata" color="textSecondary">
          {t('signIn.or')}
        </AppText>
        <Divider bold style={styles.line} />
      </View>
      <AppButton {...buttonProps} label={t('signIn.apple')} icon="apple" tone={tone} />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
