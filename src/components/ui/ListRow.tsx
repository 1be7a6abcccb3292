import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Colors the title and the icon. */
  color?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="muted" />;
}

/** The layout of a row, for use inside a Card. */
export function RowContent({
  title,
  subtitle,
  subtitleColor = 'muted',
  color,
  icon,
  leading,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md">
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <Column flex>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

type ListRowProps = RowContentProps &
  Partial<Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'>>;

/** A row of a ListCard. With `onPress`, `trailing` defaults to a chevron and cannot be a control. */
export function ListRow({
  onPress,
  role,
  'aria-checked': isChecked,
  disabled,
  ...contentProps
}: ListRowProps): ReactNode {
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent trailing={<Chevron />} {...contentProps} />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <RowContent {...contentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, justifyContent: 'center', paddingVertical: 10 },
});
