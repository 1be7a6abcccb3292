import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, motion, radii, spacing } from '@/theme';

import { ListRow, type RowContentProps } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.pressMs,
} as const;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a ListCard that is one large switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const thumbPosition = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, THUMB_TRANSITION, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.switchOn },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
