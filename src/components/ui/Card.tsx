import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing, type SpacingName } from '@/theme';

import { GradientFill } from './GradientFill';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** The glowing style, for one or two cards on a screen. */
  highlighted?: boolean;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
}

export function Card({
  highlighted,
  gap = 'md',
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const cardStyle = [styles.card, highlighted && styles.highlighted, { gap: spacing[gap] }, style];
  const content = (
    <>
      {!highlighted && <GradientFill name="card" radius={radii.card - 1} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card gap="none" style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  highlighted: {
    backgroundColor: colors.field,
    borderColor: colors.borderStrong,
    boxShadow: shadows.highlightedCard,
  },
  listCard: { paddingVertical: spacing.xs },
});
