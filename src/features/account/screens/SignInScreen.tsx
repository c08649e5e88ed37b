import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateSettings } from '@/features/settings/ui';
import { AppButton, AppText, Banner, BrandHeader, useToast } from '@/shared/components';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { SignInErrorBanner } from '../components/SignInErrorBanner';
import { SignInLayout } from '../components/SignInLayout';
import { useAccountService } from '../hooks/useAccountService';
import { useProfile } from '../hooks/useProfile';
import { useSignInFlow } from '../hooks/useSignInFlow';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const accountService = useAccountService();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const profile = useProfile();
  const { step, email, error, mailRequest, verification, appleSignIn, returnToEmailStep } =
    useSignInFlow(route.params?.token, handleSignedIn);

  useEffect(() => () => accountService.setPendingAction(null), [accountService]);

  function closeScreen(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  function handleSignedIn(): void {
    showToast(t('signIn.succeeded'));
    if (navigation.isFocused()) closeScreen();
    accountService.runPendingAction();
  }

  function continueAsGuest(): void {
    updateSettings({ isOnboardingComplete: true });
    closeScreen();
  }

  if (step === 'code') {
    return (
      <SignInLayout>
        <AppText role="heading" variant="headline">
          {t('signIn.checkInbox')}
        </AppText>
        <AppText color="textSecondary">{t('signIn.sentTo', { email })}</AppText>
        <SignInErrorBanner error={error} />
        <CodeForm
          isSubmitting={verification.isPending}
          onSubmit={(code) => verification.runAction({ email, code })}
        />
        <View style={styles.links}>
          <AppButton
            label={t('signIn.resend')}
            tone="link"
            size="small"
            isLoading={mailRequest.isPending}
            onPress={() => mailRequest.runAction(email)}
          />
          <AppButton
            label={t('signIn.changeEmail')}
            tone="link"
            size="small"
            onPress={returnToEmailStep}
          />
        </View>
      </SignInLayout>
    );
  }

  return (
    <SignInLayout>
      <BrandHeader />
      {verification.isPending && (
        <Banner tone="secondary" icon="login" title={t('signIn.verifyingLink')} />
      )}
      <SignInErrorBanner error={error} />
      <EmailForm
        initialEmail={email || (profile?.email ?? '')}
        isSubmitting={mailRequest.isPending}
        onSubmit={mailRequest.runAction}
      />
      <AppleSignInButton isLoading={appleSignIn.isPending} onPress={appleSignIn.runAction} />
      <View>
        <AppButton
          label={t(profile ? 'signIn.notNow' : 'signIn.continueAsGuest')}
          tone="link"
          size="small"
          onPress={continueAsGuest}
        />
        {!profile && (
          <AppText variant="metadata" color="textSecondary" isCentered>
            {t('signIn.guestHint')}
          </AppText>
        )}
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
