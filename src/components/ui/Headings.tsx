import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PageTitleProps {
  title: string;
  /** Usually a small Button. */
  action?: ReactNode;
}

/** The large title of a tab. */
export function PageTitle({ title, action }: PageTitleProps): ReactNode {
  return (
    <Row wrap justify="space-between" gap="xs" style={styles.pageTitle}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </Row>
  );
}

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'label';
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  variant = 'section',
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row
      wrap={!action}
      justify="space-between"
      style={action ? styles.headerWithAction : styles.header}
    >
      <Text role="heading" variant={variant} color={variant === 'label' ? 'muted' : 'text'}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="muted" align="right">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong" color="accent" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pageTitle: { minHeight: sizes.touchTarget },
  header: { rowGap: spacing.none },
  headerWithAction: { marginVertical: -spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
