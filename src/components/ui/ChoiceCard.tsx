import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './ListRow';

interface ChoiceCardProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="muted" />
  );
}

export function ChoiceCard({
  role,
  isSelected,
  onPress,
  trailing,
  ...contentProps
}: ChoiceCardProps): ReactNode {
  return (
    <Card role={role} aria-checked={isSelected} highlighted={isSelected} onPress={onPress}>
      <RowContent
        {...contentProps}
        trailing={
          <>
            {trailing}
            <SelectionMark isSelected={isSelected} />
          </>
        }
      />
    </Card>
  );
}
