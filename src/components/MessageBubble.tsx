import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { LinkifiedText } from './LinkifiedText';
import { GradientFill, Text } from './ui';

const LONG_PRESS_DELAY_MS = 300;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MessageBubbleProps {
  text: string;
  /** The reader's own message: blue, and on the right. */
  isOwn?: boolean;
  /** `unsent` dims the bubble. `deleted` leaves only its outline. */
  state?: 'normal' | 'unsent' | 'deleted';
  /** The line under the text, usually the time. */
  caption?: string;
  /** Rendered above the text, such as a quoted message. */
  header?: ReactNode;
  /** Also called by a screen reader's double tap. */
  onLongPress?: () => void;
}

export function MessageBubble({
  text,
  isOwn = false,
  state = 'normal',
  caption,
  header,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const textColor = state === 'normal' ? 'text' : 'muted';
  return (
    <Pressable
      accessible={!!onLongPress}
      accessibilityActions={onLongPress && ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        state === 'deleted' && styles.deleted,
        pressed && onLongPress && styles.pressed,
      ]}
    >
      {isOwn && state !== 'deleted' && (
        <View style={[StyleSheet.absoluteFill, state === 'unsent' && styles.unsentFill]}>
          <GradientFill name="action" horizontal />
        </View>
      )}
      {header}
      <LinkifiedText
        text={text}
        color={textColor}
        linkColor={isOwn ? textColor : 'accent'}
        onLinkLongPress={onLongPress}
      />
      {caption ? (
        <Text
          variant="secondary"
          color={isOwn ? textColor : 'muted'}
          align={isOwn ? 'right' : undefined}
        >
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '82%',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radii.bar, backgroundColor: colors.field },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.bar,
    backgroundColor: colors.raised,
  },
  deleted: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.transparent },
  pressed: { opacity: 0.85 },
  unsentFill: { opacity: 0.45 },
});
