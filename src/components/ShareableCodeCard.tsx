import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';
import { spacing } from '@/theme';

import { Button, ButtonRow, Card, Text } from './ui';

interface ShareableCodeCardProps {
  label: string;
  code: string;
  hint: string;
  copiedMessage: string;
  shareMessage: string;
}

export function ShareableCodeCard({
  label,
  code,
  hint,
  copiedMessage,
  shareMessage,
}: ShareableCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useServices();

  async function copyCode(): Promise<void> {
    await Clipboard.setStringAsync(code);
    showToast(copiedMessage);
  }

  return (
    <Card highlighted gap="sm">
      <Text variant="label" color="muted" align="center">
        {label}
      </Text>
      <Text selectable variant="title" align="center" style={styles.code}>
        {code}
      </Text>
      <Text variant="secondary" color="muted" align="center">
        {hint}
      </Text>
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={copyCode}
        />
        <Button
          size="small"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(shareMessage)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs },
});
