import type { ReactNode } from 'react';

import { ListCard } from './Card';
import { SelectionMark } from './ChoiceCard';
import { ListRow } from './ListRow';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  error?: unknown;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. The caller closes it after `onSelect`. */
export function OptionSheet<Value extends string | number>({
  options,
  getOptionLabel,
  value,
  error,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ErrorNotice error={error} />
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === value}
            title={getOptionLabel(option)}
            trailing={<SelectionMark isSelected={option === value} />}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
