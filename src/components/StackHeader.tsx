import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton, Row, Text } from './ui';

interface StackHeaderProps {
  title: string;
  /** Shows a close button instead of a back arrow. */
  isForm?: boolean;
  /** Usually one IconButton. */
  action?: ReactNode;
}

export function StackHeader({ title, isForm, action }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={isForm ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <Text flex role="heading" variant="section" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Row gap="none" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  action: { minWidth: sizes.touchTarget },
});
