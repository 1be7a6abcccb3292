import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  children,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
