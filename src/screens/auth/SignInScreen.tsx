import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { parseApiError } from '@/api/ApiError';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Button, Column, ErrorNotice, MatArtwork, Notice, Text, TextField } from '@/components/ui';
import { getDeviceLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useRequestSignInCode } from '@/queries/auth';
import { useAuthStore } from '@/stores/authSession';
import { sizes, spacing } from '@/theme';

import { LegalNotice } from './LegalNotice';

const HERO_HEIGHT_FRACTION = 0.56;
const MIN_HERO_HEIGHT = 300;

function Hero(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const height = Math.max(useWindowDimensions().height * HERO_HEIGHT_FRACTION, MIN_HERO_HEIGHT);
  return (
    <Column
      align="center"
      justify="center"
      style={{ minHeight: height, paddingTop: insets.top + spacing.lg, paddingBottom: height / 3 }}
    >
      <MatArtwork layout="tall" fadesOut />
      <Logo size={104} />
      <Text variant="wordmark" maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </Text>
      <Text>{t('auth.tagline')}</Text>
    </Column>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const endReason = useAuthStore((state) => state.endReason);
  const requestCode = useRequestSignInCode();
  const [email, setEmail] = useState('');
  const isEmailInvalid =
    requestCode.isError && 'email' in parseApiError(requestCode.error).fieldErrors;
  const requestError = isEmailInvalid ? null : requestCode.error;

  function sendCode(): void {
    if (!requestCode.isPending) {
      requestCode.mutate(
        { body: { email, locale: getDeviceLocale() } },
        { onSuccess: () => navigation.navigate('VerifyCode', { email: email.trim() }) },
      );
    }
  }

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={2 * sizes.button}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <Hero />
        <Column gap="md" style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="title">
            {t('auth.signIn')}
          </Text>
          {endReason === 'accountDeleted' && (
            <Notice tone="success" message={t('deleteAccount.done')} />
          )}
          {endReason === 'expired' ? (
            <Notice tone="warning" message={t('auth.sessionExpired')} />
          ) : (
            <Text color="muted">{t('auth.explanation')}</Text>
          )}
          <TextField
            label={t('auth.email')}
            isLabelHidden
            placeholder={t('auth.email')}
            icon="mail-outline"
            value={email}
            onChangeText={setEmail}
            errorMessage={isEmailInvalid ? t('auth.invalidEmail') : undefined}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={sendCode}
          />
          <ErrorNotice error={requestError} />
          <Button
            label={requestError ? t('common.tryAgain') : t('auth.sendCode')}
            trailingIcon="arrow-forward"
            isBusy={requestCode.isPending}
            onPress={sendCode}
          />
          <LegalNotice />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.lg },
});
