import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/api/ApiError';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, Column, ErrorNotice, FormContent, Text } from '@/components/ui';
import { getDeviceLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useRequestSignInCode, useVerifySignInCode } from '@/queries/auth';
import { showToast } from '@/stores/toast';

import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './signInCode';

const RESEND_DELAY_SECONDS = 30;

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
function useResendCountdown(): [secondsLeft: number, restartCountdown: () => void] {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(0, Math.round((now - startTime) / 1000));
  return [RESEND_DELAY_SECONDS - elapsedSeconds, () => setStartTime(Date.now())];
}

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const verifyCode = useVerifySignInCode();
  const requestCode = useRequestSignInCode();
  const [code, setCode] = useState('');
  const [secondsLeft, restartCountdown] = useResendCountdown();
  const isComplete = code.length === CODE_LENGTH;

  function submitCode(completeCode: string): void {
    verifyCode.mutate(
      { body: { email, code: completeCode } },
      { onError: (error) => setCode(isTransientError(error) ? completeCode : '') },
    );
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && !verifyCode.isPending) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate(
      { body: { email, locale: getDeviceLocale() } },
      {
        onSuccess: () => {
          setCode('');
          restartCountdown();
          showToast(t('auth.codeResent'));
        },
      },
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('auth.signIn')} />}
      footer={
        <Button
          label={verifyCode.isError && isComplete ? t('common.tryAgain') : t('common.continue')}
          disabled={!isComplete}
          isBusy={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormContent>
        <Column gap="sm" align="center">
          <Logo size={72} />
          <Text role="heading" variant="title" align="center">
            {t('auth.checkInbox')}
          </Text>
        </Column>
        <Text color="muted" align="center">
          {t('auth.codeSent', { email })}
        </Text>
        <CodeInput
          code={code}
          hasError={verifyCode.isError && code === ''}
          onChange={handleCodeChange}
        />
        <ErrorNotice error={verifyCode.error ?? requestCode.error} />
        {secondsLeft > 0 ? (
          <Text color="muted" align="center">
            {t('auth.resendIn', { seconds: secondsLeft })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('auth.resend')}
            isBusy={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </FormContent>
    </Screen>
  );
}
