import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/Logo';
import { Button, Row } from '@/components/ui';
import { useSignOut } from '@/queries/auth';
import { sizes, spacing } from '@/theme';

export function OnboardingHeader(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Row justify="space-between" style={styles.header}>
      <Logo size={36} />
      <Button
        variant="text"
        size="small"
        label={t('account.signOut')}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate({})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingLeft: spacing.md },
});
