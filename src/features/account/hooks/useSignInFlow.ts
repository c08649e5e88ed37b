import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VerifySignInRequest } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useAsyncAction, type AsyncAction } from '@/shared/hooks/useAsyncAction';
import { useAccountService } from './useAccountService';

interface SignInFlow {
  step: 'email' | 'code';
  email: string;
  /** Null unless the last action failed. */
  error: unknown;
  mailRequest: AsyncAction<[email: string]>;
  verification: AsyncAction<[request: VerifySignInRequest]>;
  appleSignIn: AsyncAction<[]>;
  returnToEmailStep: () => void;
}

export function useSignInFlow(linkToken: string | undefined, onSignedIn: () => void): SignInFlow {
  const { t } = useTranslation('account');
  const accountService = useAccountService();
  const showToast = useToast();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [email, setEmail] = useState('');
  const [error, setError] = useState<unknown>(null);

  const mailRequest = useAsyncAction(async (recipientEmail: string) => {
    setError(null);
    await accountService.requestSignInMail(recipientEmail);
    if (step === 'code') showToast(t('signIn.resent'));
    setEmail(recipientEmail);
    setStep('code');
  }, setError);

  const verification = useAsyncAction(async (request: VerifySignInRequest) => {
    setError(null);
    await accountService.verifySignIn(request);
    onSignedIn();
  }, setError);

  const appleSignIn = useAsyncAction(async () => {
    setError(null);
    if (await accountService.signInWithApple()) onSignedIn();
  }, setError);

  const verifyToken = useEffectEvent((token: string) => verification.runAction({ token }));
  useEffect(() => {
    if (linkToken) verifyToken(linkToken);
  }, [linkToken]);

  function returnToEmailStep(): void {
    setError(null);
    setStep('email');
  }

  return { step, email, error, mailRequest, verification, appleSignIn, returnToEmailStep };
}
