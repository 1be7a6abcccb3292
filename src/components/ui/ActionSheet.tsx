import type { ReactNode } from 'react';

import { ListCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** A `false` item is skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  /** Called before the chosen action too. */
  onClose: () => void;
  /** Rendered above the actions. */
  children?: ReactNode;
}

/** The menu of one object. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <ListCard>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                color={action.isDestructive ? 'danger' : undefined}
                trailing={null}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </ListCard>
    </Sheet>
  );
}
