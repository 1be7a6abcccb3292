import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getTint, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message inside a screen or a sheet. */
export function Notice({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  return (
    <Row style={[styles.notice, { backgroundColor: getTint(tone) }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text
        flex
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="secondary"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong">{action.label}</Text>
        </Touchable>
      )}
    </Row>
  );
}

/** The message for a failed request. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.tile },
  message: { paddingVertical: 10 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
