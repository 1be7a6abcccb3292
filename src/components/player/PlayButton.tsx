import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GradientFill, Icon, type IconName, Touchable } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

interface PlayButtonProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** The round button at the center of a picture. It stays pressable while busy. */
export function PlayButton({ icon, label, isBusy, onPress }: PlayButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={onPress} style={styles.button}>
      <GradientFill name="primary" radius={radii.pill} />
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={icon} size={24} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
